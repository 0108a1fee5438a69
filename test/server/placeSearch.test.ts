import fc from "fast-check";

import { readGazetteer } from "../../server/search/gazetteer";
import { createPlaceIndex } from "../../server/search/placeIndex";

const localities = readGazetteer();
const { searchPlaces } = createPlaceIndex(localities);

function searchNames(query: string): string[] {
  return searchPlaces(query).map(({ name }) => name);
}

it("returns a place's full name and position", () => {
  expect(searchPlaces("Orlando")[0]).toEqual({
    name: "Orlando, Florida, United States",
    lat: expect.closeTo(28.54),
    lon: expect.closeTo(-81.38),
  });
});

it.each([
  ["any case", "oRLANDO", "Orlando, Florida"],
  ["a prefix", "Kissi", "Kissimmee, Florida"],
  ["two letters", "or", "Orlando, Florida"],
  ["a name without its accents", "sao paulo", "São Paulo, São Paulo"],
  ["a letter that has no decomposition", "Tromso", "Tromsø"],
  ["a state code", "Orlando, FL", "Orlando, Florida"],
  ["a state code without a comma", "paris tx", "Paris, Texas"],
  ["a state code that also starts another state's name", "Jackson, MI", "Jackson, Michigan"],
  ["a country", "Melbourne, Australia", "Melbourne, Victoria"],
  ["a country's abbreviation", "Birmingham UK", "Birmingham, England"],
  ["St for Saint", "St Cloud", "Saint Cloud, Florida"],
  ["Saint for St.", "Saint Petersburg", "St. Petersburg, Florida"],
  ["Ft for Fort", "Ft. Myers", "Fort Myers, Florida"],
  ["a later word of the name", "Smyrna Beach", "New Smyrna Beach, Florida"],
  ["a large city's name in another language", "Cologne", "Köln, North Rhine-Westphalia"],
  ["a town of under 1,000 people", "Welaka", "Welaka, Florida"],
])("understands %s", (_description, query, expectedName) => {
  expect(searchNames(query)[0]).toContain(expectedName);
});

it("ranks a Florida city above a larger namesake", () => {
  expect(searchNames("Naples").slice(0, 2)).toEqual([
    "Naples, Florida, United States",
    "Naples, Campania, Italy",
  ]);
});

it("ranks namesakes outside Florida by population", () => {
  expect(searchNames("Paris")[0]).toBe("Paris, Île-de-France, France");
});

it("ranks a whole name above a larger place that only starts with it", () => {
  expect(searchNames("Palm Beach")[0]).toBe("Palm Beach, Florida, United States");
});

it("returns at most 10 places", () => {
  expect(searchPlaces("sa")).toHaveLength(10);
});

it.each(["zzzzqq", "%%", "__", ", FL", "Orlando, France"])("finds nothing for %j", (query) => {
  expect(searchPlaces(query)).toEqual([]);
});

it("finds every Florida locality by its own full name", () => {
  const names = localities
    .filter(({ region }) => region.code === "US.FL")
    .map(({ name, region }) => `${name}, ${region.name}`);
  expect(names.length).toBeGreaterThan(800);
  expect(names.filter((name) => !searchNames(name).includes(name))).toEqual([]);
});

it("never lists a place twice", () => {
  const prefixes = fc.nat(localities.length - 1).map((index) => localities[index]!.name.slice(0, 4));
  fc.assert(
    fc.property(prefixes, (query) => {
      const places = searchPlaces(query).map((place) => JSON.stringify(place));
      expect(new Set(places).size).toBe(places.length);
    }),
    { seed: 7 },
  );
});
