export { ReviewSheet as default } from "@/community/components/ReviewSheet";
