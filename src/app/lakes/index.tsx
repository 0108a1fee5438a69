export { LakesSheet as default } from "@/lakes/components/LakesSheet";
