export { AboutSheet as default } from "@/home/settings/AboutSheet";
