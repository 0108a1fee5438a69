export { MenuSheet as default } from "@/home/components/MenuSheet";
