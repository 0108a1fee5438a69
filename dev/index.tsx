import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { createPortal } from "react-dom";

import { App } from "@/App";
import { runOnce } from "@/system/runOnce";
import { useLoader } from "@/ui/hooks/useLoader";

import { SimulatorPanel } from "./preview/panel/SimulatorPanel";
import { PANEL_ELEMENT_ID, Workbench } from "./preview/panel/Workbench";
import { createPreview } from "./preview/preview";

const MAX_PHONE_WIDTH = 600;

const panelElement = window.parent.document.getElementById(PANEL_ELEMENT_ID);

const loadPreview = runOnce(async () => {
  const preview = await createPreview();
  // The panel of the previous launch is still in the outer page.
  panelElement?.replaceChildren();
  // End-to-end tests drive the same controls as the panel.
  Object.assign(window, { preview });
  return preview;
});

function Phone(): ReactNode {
  const preview = useLoader(loadPreview).data;
  if (!preview) return null;
  return (
    <>
      <App loadServices={preview.loadServices} presentation={preview.presentation} />
      {panelElement && createPortal(<SimulatorPanel preview={preview} />, panelElement)}
    </>
  );
}

registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH ? Workbench : Phone);
