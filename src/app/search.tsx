export { SearchSheet as default } from "@/search/components/SearchSheet";
