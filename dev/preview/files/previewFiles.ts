import { router } from "expo-router";

import { redirectSystemPath } from "@/app/+native-intent";

import {
  createSimulatedFiles,
  type SimulatedFile,
  type SimulatedFiles,
} from "../../simulator/files/simulatedFiles";

export interface PreviewFiles extends SimulatedFiles {
  /** Does what the system does when the user picks Limpkin in another app's "Open with". */
  openWithApp(file: SimulatedFile, platform: "android" | "ios"): void;
}

export function pickBrowserFile(): Promise<SimulatedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.oncancel = () => resolve(null);
    input.onchange = async () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null);
    };
    input.click();
  });
}

export function createPreviewFiles(): PreviewFiles {
  const files = createSimulatedFiles(pickBrowserFile);
  return {
    ...files,
    openWithApp: (file, platform) =>
      router.navigate(redirectSystemPath({ path: files.offerFile(file, platform) })),
  };
}
