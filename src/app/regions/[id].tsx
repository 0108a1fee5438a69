export { RegionSheet as default } from "@/lakes/components/RegionSheet";
