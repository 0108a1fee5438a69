import { HAS_TIME_ARRAY_NAME, SPEED_ARRAY_NAME } from "@/exchange/extensionNames";
import type { TrackPoint } from "@/tracks/track";

import type { PointWriter } from "./documentWriter";
import { createTimeFormatter } from "./timeFormatter";

export const POINT_SCHEMA_ID = "points";
/** More than the tags around one segment take. */
const SEGMENT_TAGS_LENGTH = 300;

/** The text of one segment. A `gx:Track` lists all its times, then all its positions, then each array. */
interface Segment {
  index: number;
  positions: string[];
  times: string[];
  speeds: string[];
  timeFlags: string[];
  hasSpeed: boolean;
  lacksTime: boolean;
}

function formatPosition({ lon, lat, elevationM }: TrackPoint, separator: string): string {
  const position = lon.toFixed(7) + separator + lat.toFixed(7);
  return elevationM === null ? position : position + separator + elevationM;
}

function splitAtSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const runs: TrackPoint[][] = [];
  let start = 0;
  for (let end = 1; end <= points.length; end++) {
    if (points[end]?.segmentIndex === points[start]?.segmentIndex) continue;
    runs.push(points.slice(start, end));
    start = end;
  }
  return runs;
}

function wrapArray(name: string, values: string[]): string[] {
  return [`<gx:SimpleArrayData name="${name}">\n`, ...values, "</gx:SimpleArrayData>"];
}

function wrapTimedSegment({ times, positions, speeds, timeFlags, hasSpeed, lacksTime }: Segment): string[] {
  const arrays = [
    ...(hasSpeed ? wrapArray(SPEED_ARRAY_NAME, speeds) : []),
    ...(lacksTime ? wrapArray(HAS_TIME_ARRAY_NAME, timeFlags) : []),
  ];
  const data = [
    `<ExtendedData><SchemaData schemaUrl="#${POINT_SCHEMA_ID}">`,
    ...arrays,
    "</SchemaData></ExtendedData>",
  ];
  return ["<gx:Track>\n", ...times, ...positions, ...(arrays.length > 0 ? data : []), "</gx:Track>"];
}

function wrapLine({ positions }: Segment): string[] {
  return [
    "<LineString><tessellate>1</tessellate><coordinates>\n",
    ...positions,
    "</coordinates></LineString>",
  ];
}

/** Writes a `gx:Track` for each segment, or a `LineString` if the track has no times and `startedAt` is null. */
export function createKmlPointWriter(startedAt: number | null): PointWriter {
  const formatTime = createTimeFormatter("<when>", "</when>\n");
  const segments: Segment[] = [];
  let length = 0;
  // Every position needs a `when`, so a point without a time repeats the previous one and is flagged.
  let lastTime = startedAt ?? 0;

  function getSegment(index: number): Segment {
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.index === index) return lastSegment;
    const segment = {
      index,
      positions: [],
      times: [],
      speeds: [],
      timeFlags: [],
      hasSpeed: false,
      lacksTime: false,
    };
    segments.push(segment);
    length += SEGMENT_TAGS_LENGTH;
    return segment;
  }

  function appendLines(chunks: string[], run: TrackPoint[], formatLine: (point: TrackPoint) => string): void {
    const chunk = run.map(formatLine).join("");
    chunks.push(chunk);
    length += chunk.length;
  }

  function addTimedRun(segment: Segment, run: TrackPoint[]): void {
    appendLines(segment.times, run, ({ time }) => formatTime((lastTime = time ?? lastTime)));
    appendLines(segment.positions, run, (point) => `<gx:coord>${formatPosition(point, " ")}</gx:coord>\n`);
    appendLines(segment.speeds, run, ({ speedMs }) => `<gx:value>${speedMs ?? ""}</gx:value>\n`);
    appendLines(segment.timeFlags, run, ({ time }) =>
      time === null ? "<gx:value>0</gx:value>\n" : "<gx:value>1</gx:value>\n",
    );
    segment.hasSpeed ||= run.some(({ speedMs }) => speedMs !== null);
    segment.lacksTime ||= run.some(({ time }) => time === null);
  }

  return {
    addPoints(points) {
      for (const run of splitAtSegments(points)) {
        const segment = getSegment(run[0]?.segmentIndex ?? 0);
        if (startedAt === null)
          appendLines(segment.positions, run, (point) => `${formatPosition(point, ",")}\n`);
        else addTimedRun(segment, run);
      }
    },
    getChunks() {
      const chunks = segments.flatMap(startedAt === null ? wrapLine : wrapTimedSegment);
      const wrapper = startedAt === null ? "MultiGeometry" : "gx:MultiTrack";
      return segments.length > 1 ? [`<${wrapper}>`, ...chunks, `</${wrapper}>`] : chunks;
    },
    getLength: () => length,
  };
}
