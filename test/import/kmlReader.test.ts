import { kml, placemark, readItems } from "./importFixtures";

const line = (coordinates: string) => `<LineString><coordinates>${coordinates}</coordinates></LineString>`;
const BLUE_LINE = "<LineStyle><color>ffe67914</color></LineStyle>";

async function readTrack(body: string, styles = "") {
  return (await readItems(kml(`<Placemark>${body}</Placemark>${styles}`))).tracks[0];
}

describe("geometry", () => {
  it.each([
    "1,2,3 4,5,6",
    "\n\t1,2,3\r\n\t4,5,6\n",
    "1, 2, 3 4 ,5 ,6",
    "1,2,3, 4,5,6,",
    "<![CDATA[1,2,3]]>&#10;4,5,6",
  ])("reads the coordinates %j", async (coordinates) => {
    expect((await readTrack(line(coordinates))).segments).toMatchObject([
      [
        { lon: 1, lat: 2, elevationM: 3 },
        { lon: 4, lat: 5, elevationM: 6 },
      ],
    ]);
  });

  it("ignores a fourth value in a tuple", async () => {
    expect((await readTrack(line("-81.4,28.2,0,20"))).segments).toMatchObject([[{ lon: -81.4, lat: 28.2 }]]);
  });

  it("skips a tuple with decimal commas instead of misplacing it", async () => {
    const items = await readItems(kml(`<Placemark>${line("-81,39,28,26,0")}</Placemark>`));
    expect(items).toMatchObject({ tracks: [], invalidCount: 1 });
  });

  it("makes one track of the lines in a MultiGeometry, and a marker of each point", async () => {
    const point = "<Point><coordinates>5,5</coordinates></Point>";
    const geometry = `<MultiGeometry>${line("1,1")}${point}<MultiGeometry>${line("2,2")}</MultiGeometry></MultiGeometry>`;
    expect(
      await readItems(kml(`<Folder><Placemark>${geometry}<name>Both</name></Placemark></Folder>`)),
    ).toMatchObject({
      markers: [{ name: "Both", lat: 5 }],
      tracks: [{ name: "Both", segments: [[{ lat: 1 }], [{ lat: 2 }]] }],
    });
  });

  const [first, second] = ["<when>2027-01-01</when>", "<when>2027-01-02</when>"];
  const [valid, empty] = ["<gx:coord>1.5 2.5 3</gx:coord>", "<gx:coord/>"];
  it.each([
    ["times first", first + second + empty + valid],
    ["alternating", first + empty + second + valid],
    ["positions first", empty + valid + first + second],
  ])("pairs the times and positions of a gx:Track written %s", async (_, body) => {
    expect((await readTrack(`<gx:Track>${body}</gx:Track>`)).segments).toMatchObject([
      [{ lon: 1.5, lat: 2.5, time: Date.UTC(2027, 0, 2) }],
    ]);
  });

  it("counts polygons, overlays and network links as skipped", async () => {
    const polygon = "<Polygon><LinearRing><coordinates>0,0 1,1 0,0</coordinates></LinearRing></Polygon>";
    const overlay = "<PhotoOverlay><Point><coordinates>1,1</coordinates></Point></PhotoOverlay>";
    const items = await readItems(kml(`<Placemark>${polygon}</Placemark>${overlay}<NetworkLink/>`));
    expect(items).toMatchObject({ markers: [], tracks: [], unsupportedCount: 3 });
  });
});

describe("styles", () => {
  it.each([
    ["a style defined later", `<Style id="s">${BLUE_LINE}</Style>`],
    [
      "a style map",
      `<StyleMap id="s"><Pair><key>highlight</key><styleUrl>#x</styleUrl></Pair>
       <Pair><key>normal</key><styleUrl>#n</styleUrl></Pair></StyleMap><Style id="n">${BLUE_LINE}</Style>`,
    ],
    [
      "Google Earth's cascading style",
      `<gx:CascadingStyle kml:id="s"><Style>${BLUE_LINE}</Style></gx:CascadingStyle>`,
    ],
  ])("takes the colour from %s", async (_, styles) => {
    expect((await readTrack(`<styleUrl>#s</styleUrl>${line("1,1")}`, styles)).color).toBe("#1479E6");
  });

  it("prefers an inline style to a shared one", async () => {
    const shared = '<Style id="s"><LineStyle><color>ff000000</color></LineStyle></Style>';
    const track = await readTrack(`<styleUrl>#s</styleUrl><Style>${BLUE_LINE}</Style>${line("1,1")}`, shared);
    expect(track.color).toBe("#1479E6");
  });

  it("uses a default colour when styles refer to each other", async () => {
    const cycle = '<StyleMap id="s"><Pair><key>normal</key><styleUrl>#s</styleUrl></Pair></StyleMap>';
    expect((await readTrack(`<styleUrl>#s</styleUrl>${line("1,1")}`, cycle)).color).toBe("#E5372B");
  });

  it("maps Google's icon to ours", async () => {
    const icon = "<Icon><href>http://maps.google.com/mapfiles/kml/shapes/gas_stations.png</href></Icon>";
    const { markers } = await readItems(kml(placemark(`<Style><IconStyle>${icon}</IconStyle></Style>`)));
    expect(markers[0].icon).toBe("fuel");
  });
});

describe("notes", () => {
  it("converts HTML that is written as elements", async () => {
    const { markers } = await readItems(kml(placemark("<description><p>One</p>Two<br/>Three</description>")));
    expect(markers[0].notes).toBe("One\nTwo\nThree");
  });

  it("lists data fields when there is no description", async () => {
    const data = `<Data name="Material"><value>Brush</value></Data>
      <SchemaData><SimpleData name="Depth">11 ft</SimpleData><SimpleData name="Blank"/></SchemaData>`;
    const { markers } = await readItems(kml(placemark(`<ExtendedData>${data}</ExtendedData>`)));
    expect(markers[0].notes).toBe("Material: Brush\nDepth: 11 ft");
  });
});
