export { MapModeSheet as default } from "@/lakes/components/MapModeSheet";
