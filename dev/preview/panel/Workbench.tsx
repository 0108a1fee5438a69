import "./workbench.css";

import { type ReactElement, useState } from "react";

import { Choice } from "./controls";

export const PANEL_ELEMENT_ID = "simulator-panel";

const PHONE_SIZES = {
  Small: { width: 360, height: 640 },
  Medium: { width: 390, height: 844 },
  Large: { width: 430, height: 932 },
};

/** The page around the phone. The app runs in the frame, and draws its simulator panel out here. */
export function Workbench(): ReactElement {
  const [size, setSize] = useState(window.innerHeight < 880 ? PHONE_SIZES.Small : PHONE_SIZES.Medium);
  return (
    <div className="workbench">
      <iframe title="Limpkin" src={window.location.href} style={size} />
      <aside>
        <h1>Limpkin simulator</h1>
        <p>
          The real screens and logic, with stand-ins for the phone and Mapbox. Depths and reviews are samples.
        </p>
        <Choice label="Phone size" options={PHONE_SIZES} value={size} onChange={setSize} />
        <div id={PANEL_ELEMENT_ID} />
      </aside>
    </div>
  );
}
