export { CameraScreen as default } from "@/photos/components/CameraScreen";
