export { LakeSheet as default } from "@/lakes/components/LakeSheet";
