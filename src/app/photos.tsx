export { PhotoViewerScreen as default } from "@/photos/components/PhotoViewerScreen";
