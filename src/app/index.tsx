export { MapScreen as default } from "@/home/components/MapScreen";
