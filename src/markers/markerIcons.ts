const GROUP_COLORS = {
  general: "#C7288A",
  fishing: "#E8690B",
  cover: "#16924E",
  structure: "#8A5A36",
  boating: "#0A6B7C",
  hazard: "#D92D20",
  shore: "#8B44D6",
} as const;

function defineIcon<Glyph extends string>(
  label: string,
  glyph: Glyph,
  group: keyof typeof GROUP_COLORS,
): { label: string; glyph: Glyph; color: string } {
  return { label, glyph, color: GROUP_COLORS[group] };
}

/**
 * The keys are stored in the database and in exported files, so they never change. `glyph` is a
 * MaterialCommunityIcons name. The editor shows the first 12 until the angler asks for all.
 */
export const MARKER_ICONS = {
  pin: defineIcon("Pin", "map-marker", "general"),
  fish: defineIcon("Fish", "fish", "fishing"),
  hook: defineIcon("Bite", "hook", "fishing"),
  anchor: defineIcon("Anchorage", "anchor", "boating"),
  star: defineIcon("Favorite", "star", "general"),
  flag: defineIcon("Flag", "flag", "general"),
  grass: defineIcon("Grass", "grass", "cover"),
  pads: defineIcon("Lily pads", "spa", "cover"),
  brush: defineIcon("Brush pile", "pine-tree", "cover"),
  hump: defineIcon("Hump", "terrain", "structure"),
  current: defineIcon("Current", "waves", "structure"),
  bridge: defineIcon("Bridge", "bridge", "structure"),
  trophy: defineIcon("Trophy fish", "trophy", "fishing"),
  bait: defineIcon("Bait school", "dots-hexagon", "fishing"),
  bed: defineIcon("Spawning bed", "circle-double", "fishing"),
  birds: defineIcon("Birds", "bird", "fishing"),
  timber: defineIcon("Timber", "forest", "cover"),
  reeds: defineIcon("Reeds", "barley", "cover"),
  dropoff: defineIcon("Drop-off", "stairs-down", "structure"),
  hole: defineIcon("Deep hole", "arrow-collapse-down", "structure"),
  rocks: defineIcon("Rocks or shell", "chart-bubble", "structure"),
  dock: defineIcon("Dock", "pier", "boating"),
  ramp: defineIcon("Boat ramp", "slope-downhill", "boating"),
  buoy: defineIcon("Buoy", "lighthouse", "boating"),
  fuel: defineIcon("Fuel", "gas-station", "boating"),
  hazard: defineIcon("Hazard", "alert", "hazard"),
  shallow: defineIcon("Shallow water", "waves-arrow-up", "hazard"),
  camp: defineIcon("Camp", "tent", "shore"),
  food: defineIcon("Food", "silverware-fork-knife", "shore"),
  parking: defineIcon("Parking", "parking", "shore"),
} as const;

export type MarkerIconId = keyof typeof MARKER_ICONS;

export const MARKER_ICON_IDS = Object.keys(MARKER_ICONS) as MarkerIconId[];
export const DEFAULT_MARKER_ICON: MarkerIconId = "pin";
