export { RenderFailureScreen as ErrorBoundary } from "@/home/components/FailureScreen";
export { RootLayout as default } from "@/home/components/RootLayout";

/** Keeps the map under a sheet that a link opens. */
export const unstable_settings = { anchor: "index" };
