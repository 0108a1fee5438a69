export { SettingsSheet as default } from "@/home/settings/SettingsSheet";
