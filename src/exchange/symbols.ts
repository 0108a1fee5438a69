import { DEFAULT_MARKER_ICON, MARKER_ICON_IDS, type MarkerIconId } from "@/markers/markerIcons";

import { ICON_PREFIX } from "./extensionNames";

/** The closest Garmin symbol to each icon. Most other chartplotters and apps understand these names too. */
export const GARMIN_SYMBOLS: Record<MarkerIconId, string> = {
  pin: "Pin, Blue",
  fish: "Fishing Area",
  hook: "Fishing Area",
  anchor: "Anchor",
  star: "Pin, Red",
  flag: "Flag, Blue",
  grass: "Weed Bed",
  pads: "Weed Bed",
  brush: "Stump",
  hump: "Summit",
  current: "Water Source",
  bridge: "Bridge",
  trophy: "Fishing Area",
  bait: "Fishing Area",
  bed: "Fishing Area",
  birds: "Waterfowl",
  timber: "Stump",
  reeds: "Weed Bed",
  dropoff: "Dropoff",
  hole: "Dropoff",
  rocks: "Reef",
  dock: "Dock",
  ramp: "Boat Ramp",
  buoy: "Buoy, White",
  fuel: "Gas Station",
  hazard: "Danger Area",
  shallow: "Danger Area",
  camp: "Campground",
  food: "Restaurant",
  parking: "Parking Area",
};

/** Words in the symbol names of Garmin, Lowrance, Humminbird and OpenCPN, and in Google's icons. The first match wins. */
const ICON_KEYWORDS: [MarkerIconId, string][] = [
  ["hazard", "danger|hazard|skull|caution|warning|wreck|shipwreck|prohibited|restricted|overboard|diver"],
  ["brush", "brush|brushpile|attractor"],
  ["trophy", "trophy|bigfish"],
  ["bait", "bait|baitfish"],
  ["fish", "fish|fishing|bass|crappie|bluegill|catfish"],
  ["hook", "hook"],
  ["anchor", "anchor|anchorage|mooring"],
  ["pads", "lily|lilypads"],
  ["grass", "weed|weeds|weedbed|grass|kelp"],
  ["reeds", "reeds|marsh|swamp"],
  ["timber", "stump|timber|tree|laydown|log|forest"],
  ["dropoff", "dropoff|drop off|ledge"],
  ["hole", "hole"],
  ["hump", "hump|summit"],
  ["rocks", "rock|rocks|reef|gravel|oyster"],
  ["shallow", "shallow|shoal|sandbar"],
  ["current", "water source|current|spring"],
  ["bridge", "bridge"],
  ["ramp", "ramp|boatramp|launch|slipway"],
  ["dock", "dock|marina|pier|harbor"],
  ["buoy", "buoy|navaid|beacon|light|lighthouse"],
  ["fuel", "fuel|gas"],
  ["birds", "bird|birds|waterfowl"],
  ["camp", "camp|campground|campsite|tent"],
  ["food", "restaurant|fast food|dining|pizza"],
  ["parking", "parking"],
  ["star", "star|stars"],
  ["flag", "flag"],
];

const ICON_PATTERNS = ICON_KEYWORDS.map(([icon, words]) => ({
  icon,
  pattern: new RegExp(`\\b(?:${words})\\b`),
}));

/** `symbol` is a GPX symbol name, the URL of a KML icon, or `ICON_PREFIX` and an icon's id. */
export function findMarkerIcon(symbol: string): MarkerIconId {
  if (symbol.startsWith(ICON_PREFIX)) {
    return MARKER_ICON_IDS.find((icon) => symbol === ICON_PREFIX + icon) ?? DEFAULT_MARKER_ICON;
  }
  const name = symbol.includes(".") ? symbol.slice(symbol.lastIndexOf("/") + 1) : symbol;
  const words = name.toLowerCase().replace(/[^a-z]+/g, " ");
  return ICON_PATTERNS.find(({ pattern }) => pattern.test(words))?.icon ?? DEFAULT_MARKER_ICON;
}
