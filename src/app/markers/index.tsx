export { MarkersSheet as default } from "@/markers/components/MarkersSheet";
