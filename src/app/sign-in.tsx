export { SignInSheet as default } from "@/community/components/SignInSheet";
