export { ShareSheet as default } from "@/export/components/ShareSheet";
