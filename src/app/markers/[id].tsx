export { MarkerSheet as default } from "@/markers/components/MarkerSheet";
