import { findMarkerIcon } from "@/exchange/symbols";

it.each([
  ["Fishing Area", "fish"],
  ["Fish Attractor", "brush"],
  ["Weed Bed", "grass"],
  ["Dropoff", "dropoff"],
  ["Anchor", "anchor"],
  ["Anchor Prohibited", "hazard"],
  ["Navaid, Green/Red", "buoy"],
  ["Flag, Blue", "flag"],
  ["Symbol-Star-Red", "star"],
  ["fish,yellow", "fish"],
  ["http://maps.google.com/mapfiles/kml/shapes/marina.png", "dock"],
])("maps %s to %s", (symbol, expectedIcon) => {
  expect(findMarkerIcon(symbol)).toBe(expectedIcon);
});

it.each(["", "Bowling", "Wrecker", "http://fish.example/icons/1.png", "limpkin-icon-constructor"])(
  "maps %j to the default icon",
  (symbol) => {
    expect(findMarkerIcon(symbol)).toBe("pin");
  },
);
