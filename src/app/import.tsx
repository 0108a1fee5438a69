export { ImportSheet as default } from "@/import/components/ImportSheet";
