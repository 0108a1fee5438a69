import { gpx, readItems, waypoint } from "./importFixtures";

const point = (lat: number | string, body = "") => `<trkpt lat="${lat}" lon="-81">${body}</trkpt>`;
const track = (body: string) => gpx(`<trk>${body}</trk>`);

async function readMarker(body: string) {
  return (await readItems(gpx(waypoint(body)))).markers[0];
}

async function readPoint(body: string) {
  return (await readItems(track(`<trkseg>${point(28, body)}</trkseg>`))).tracks[0].segments[0][0];
}

describe("waypoints", () => {
  it("decodes entities, numeric references and CDATA", async () => {
    const marker = await readMarker("<name>Bob&apos;s &amp; caf&#233; &#x1F3A3; <![CDATA[&amp;]]></name>");
    expect(marker.name).toBe("Bob's & café 🎣 &amp;");
  });

  it.each(["007", "1e3", "true", "1.50"])("keeps the name %s as text", async (name) => {
    expect((await readMarker(`<name>${name}</name>`)).name).toBe(name);
  });

  it("ignores a waypoint in a comment", async () => {
    expect((await readItems(gpx(`<!-- ${waypoint()} -->`))).markers).toEqual([]);
  });

  it("numbers unnamed waypoints", async () => {
    const { markers } = await readItems(gpx(waypoint() + waypoint("<name> </name>")));
    expect(markers.map(({ name }) => name)).toEqual(["Marker 1", "Marker 2"]);
  });

  it("shortens a long name between code points and keeps it whole in the notes", async () => {
    const name = "🐟".repeat(100);
    expect(await readMarker(`<name>${name}</name><desc>Deep</desc>`)).toMatchObject({
      name: `${"🐟".repeat(79)}…`,
      notes: `${name}\n\nDeep`,
    });
  });

  it("joins a different description and comment", async () => {
    expect((await readMarker("<cmt>Jig</cmt><desc>Two bass</desc>")).notes).toBe("Two bass\n\nJig");
  });

  it("drops notes that a converter filled with the name", async () => {
    expect((await readMarker("<name>WP1</name><cmt>WP1</cmt><desc>WP1</desc>")).notes).toBe("");
  });

  it("puts a Garmin sounding in the notes", async () => {
    const depth = "<gpxx:WaypointExtension><gpxx:Depth>3.048</gpxx:Depth></gpxx:WaypointExtension>";
    expect((await readMarker(`<extensions>${depth}</extensions>`)).notes).toBe("Depth 10.0 ft (3.0 m)");
  });

  it("maps the symbol to an icon", async () => {
    expect((await readMarker("<sym>Boat Ramp</sym>")).icon).toBe("ramp");
  });

  it.each(['lat="" lon="1"', 'lat="x" lon="1"', 'lat="91" lon="1"', 'lat="1" lon="-181"', 'lat="1"'])(
    "skips and counts a waypoint with %s",
    async (attributes) => {
      expect(await readItems(gpx(`<wpt ${attributes}/>`))).toMatchObject({ markers: [], invalidCount: 1 });
    },
  );
});

describe("tracks", () => {
  it("keeps segments and drops empty ones", async () => {
    const { tracks } = await readItems(
      track(`<trkseg>${point(1)}${point(2)}</trkseg><trkseg/><trkseg>${point(3)}</trkseg>`),
    );
    expect(tracks[0].segments.map((segment) => segment.map(({ lat }) => lat))).toEqual([[1, 2], [3]]);
  });

  it("reads a route as a track, without taking a name from its points", async () => {
    const { tracks } = await readItems(gpx('<rte><rtept lon="2" lat="1"><name>001</name></rtept></rte>'));
    expect(tracks).toMatchObject([{ name: "Track 1", segments: [[{ lat: 1, lon: 2 }]] }]);
  });

  it("skips and counts an invalid point", async () => {
    const items = await readItems(track(`<trkseg>${point(1)}${point("undefined")}${point(2)}</trkseg>`));
    expect(items).toMatchObject({ invalidCount: 1, tracks: [{ segments: [[{ lat: 1 }, { lat: 2 }]] }] });
  });

  it("skips and counts a track with no points", async () => {
    expect(await readItems(track("<name>Empty</name>"))).toMatchObject({ tracks: [], invalidCount: 1 });
  });

  it("drops Garmin's placeholder for an unknown elevation", async () => {
    expect((await readPoint("<ele>1.0e25</ele>")).elevationM).toBeNull();
  });

  it("reads a point whose children are out of order", async () => {
    expect(await readPoint("<time>2027-01-09T12:00:00Z</time><ele>16.5</ele>")).toMatchObject({
      elevationM: 16.5,
      time: Date.UTC(2027, 0, 9, 12),
    });
  });

  it.each([
    "<speed>2.5</speed>",
    "<extensions><navionics_speed>2.5</navionics_speed></extensions>",
    "<extensions><g:TrackPointExtension><g:speed>2.5</g:speed></g:TrackPointExtension></extensions>",
  ])("reads the speed in %s", async (body) => {
    expect((await readPoint(body)).speedMs).toBe(2.5);
  });

  it.each([
    ["2027-01-09T07:00:00-05:00", Date.UTC(2027, 0, 9, 12)],
    ["2027-01-09T17:30:00+0530", Date.UTC(2027, 0, 9, 12)],
    ["2027-01-09 12:00:00", Date.UTC(2027, 0, 9, 12)],
    ["2027-01-09T12:00:00.1234567Z", Date.UTC(2027, 0, 9, 12, 0, 0, 123)],
    ["0001-01-01T00:00:00Z", null],
    ["1970-01-01T00:00:00Z", null],
    ["01/09/2027", null],
  ])("reads the time %s", async (text, expectedTime) => {
    expect((await readPoint(`<time>${text}</time>`)).time).toBe(expectedTime);
  });

  it.each([
    [
      "<gpxx:TrackExtension><gpxx:DisplayColor>DarkGreen</gpxx:DisplayColor></gpxx:TrackExtension>",
      "#16924E",
    ],
    ["<line><color>FF8000</color></line>", "#F2740C"],
    ["<osmand:color>#b4902de0</osmand:color>", "#8B44D6"],
  ])("maps the colour in %s to the palette", async (extension, expectedColor) => {
    const { tracks } = await readItems(
      track(`<extensions>${extension}</extensions><trkseg>${point(1)}</trkseg>`),
    );
    expect(tracks[0].color).toBe(expectedColor);
  });
});
