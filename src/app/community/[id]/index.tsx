export { PointSheet as default } from "@/community/components/PointSheet";
