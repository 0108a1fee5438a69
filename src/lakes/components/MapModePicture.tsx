import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { CHART_PALETTES } from "@/map/chartPalette";

import type { MapMode } from "../mapMode";

const { land, depthColors, shoreline, contour } = CHART_PALETTES.light;

const LAKE = "M38 14C50 6 62 16 74 12 88 8 104 16 104 30V84H52C40 78 46 66 34 58 20 48 26 22 38 14Z";
const MID_DEPTH = "M48 26C58 21 68 29 80 26 90 24 104 32 104 42V84H66C56 74 58 62 48 54 38 46 40 31 48 26Z";
const DEEP = "M62 40C70 36 78 43 88 42 96 42 104 48 104 56V76C92 80 80 76 74 66 70 58 54 48 62 40Z";
const FIELDS = "M0 0H22L16 20H0ZM0 44 16 40 22 62 0 66ZM8 72 30 68 38 80H10ZM48 0H76L70 7 52 5Z";
const HIGHWAY = "M24-4C10 18 6 44 18 62 24 70 30 76 32 84";
const STREETS = "M-4 22 14 20M-4 50 12 48M-4 72 22 68M20 4H104M12 34H26";

const PICTURES: Record<MapMode, ReactElement> = {
  offline: (
    <>
      <Rect width={100} height={80} fill={land} />
      <Path d={LAKE} fill={depthColors[1]} stroke={shoreline} />
      <Path d={MID_DEPTH} fill={depthColors[3]} stroke={contour} strokeWidth={0.6} />
      <Path d={DEEP} fill={depthColors[5]} stroke={contour} strokeWidth={0.6} />
    </>
  ),
  satellite: (
    <>
      <Rect width={100} height={80} fill="#3F5A36" />
      <Path d={FIELDS} fill="#77804F" />
      <Path d={LAKE} fill="#27474B" stroke="#5B7448" strokeWidth={3} />
      <Path d={MID_DEPTH} fill="#1D3A44" />
    </>
  ),
  roads: (
    <>
      <Rect width={100} height={80} fill="#E9E6E1" />
      <Path d={STREETS} fill="none" stroke="#FFFFFF" strokeWidth={3} />
      <Path d={HIGHWAY} fill="none" stroke="#F5B94F" strokeWidth={4} />
      <Path d={LAKE} fill="#9FD0F0" />
    </>
  ),
};

/** One made-up shore in the style of each mode. */
export function MapModePicture({ mode }: { mode: MapMode }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 80" preserveAspectRatio="xMidYMid slice">
      {PICTURES[mode]}
    </Svg>
  );
}
