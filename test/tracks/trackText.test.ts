import type { Track } from "@/tracks/track";
import { describeTrackPeriod, describeTrackRow } from "@/tracks/trackText";

const NOW = new Date(2027, 0, 10).getTime();

function createTrack(start: Date, end: Date | null, fields: Partial<Track> = {}): Track {
  const times = { date: start.getTime(), startedAt: end && start.getTime(), endedAt: end && end.getTime() };
  return { state: "finished", distanceM: 1609.344, durationS: end && 9180, ...times, ...fields } as Track;
}

it.each([
  [new Date(2027, 0, 9, 6, 42), new Date(2027, 0, 9, 9, 15), "Sat, Jan 9 · 6:42–9:15 AM"],
  [new Date(2027, 0, 9, 11, 0), new Date(2027, 0, 9, 13, 5), "Sat, Jan 9 · 11:00 AM–1:05 PM"],
  [new Date(2026, 11, 31, 22), new Date(2027, 0, 1, 2), "Thu, Dec 31, 2026 – Fri, Jan 1"],
  [new Date(2027, 0, 9, 6, 42), null, "Imported Sat, Jan 9"],
])("describes the period from %s to %s", (start, end, expectedText) => {
  const text = describeTrackPeriod(createTrack(start, end), NOW);

  expect(text.replaceAll("\u2060", "").replaceAll("\u00A0", " ")).toBe(expectedText);
});

it("gives a row's date, distance and duration", () => {
  const track = createTrack(new Date(2025, 4, 3, 6), new Date(2025, 4, 3, 9));

  expect(describeTrackRow(track, "mi", NOW)).toBe("May 3, 2025 · 1.00 mi · 2 h 33 min");
});

it("says that a track has no times", () => {
  expect(describeTrackRow(createTrack(new Date(2027, 0, 9), null), "km", NOW)).toBe(
    "Jan 9 · 1.61 km · No times",
  );
});
