export { AccountSheet as default } from "@/community/components/AccountSheet";
