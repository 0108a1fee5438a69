import type { ServerDatabase } from "../../server/database/schema";
import { type PointRow, upsertPoints } from "../../server/points/pointImport";
import { upsertReview } from "../../server/points/reviewQueries";

const DAY_MS = 24 * 3_600_000;

type SampleReview = [rating: number, ageDays: number, text: string];

/** Invented points on Lake Tohopekaliga, where the simulated boat starts. Reviews are oldest first. */
const SAMPLE_POINTS: (PointRow & { reviews: SampleReview[] })[] = [
  {
    id: "sample-marina",
    type: "marina",
    name: "Sample Marina",
    summary: "Sample data. Fuel dock, live shiners and a two-lane ramp. Open from first light.",
    lat: 28.2165,
    lon: -81.4176,
    reviews: [
      [4, 190, "Plenty of trailer parking on weekdays. Fills up early on tournament mornings."],
      [3, 96, "The channel in gets shallow when the lake is down. Trim up past the last marker."],
      [5, 41, ""],
      [4, 12, "Good ethanol-free fuel and clean restrooms. The south dock is easiest in a north wind."],
      [5, 2, "Wild shiners were lively and they had them ready before sunrise."],
    ],
  },
  {
    id: "sample-fish-camp",
    type: "marina",
    name: "Sample Fish Camp",
    summary: "Sample data. Covered slips, ice and a cleaning table.",
    lat: 28.1955,
    lon: -81.3768,
    reviews: [[4, 20, "Quiet, and a short run to the south end."]],
  },
  {
    id: "sample-anchorage",
    type: "anchorage",
    name: "Sample Cove",
    summary: "Sample data. Mud bottom with good holding, sheltered from the east.",
    lat: 28.2195,
    lon: -81.3805,
    reviews: [
      [4, 58, "Held well through an afternoon storm."],
      [5, 9, "Calm when the main lake is white-capping."],
    ],
  },
  {
    id: "sample-hazard",
    type: "hazard",
    name: "Sample Submerged Pilings",
    summary: "Sample data. A row of old dock pilings lies just under the surface. Stay well to the east.",
    lat: 28.2005,
    lon: -81.3985,
    reviews: [[5, 6, "Still there, and not marked."]],
  },
  {
    id: "sample-local-knowledge",
    type: "local",
    name: "Sample Grass Line",
    summary: "Sample data. Airboats cross here at speed on weekends, so fly a flag in the tall grass.",
    lat: 28.185,
    lon: -81.389,
    reviews: [],
  },
];

async function upsertSampleReviewer(database: ServerDatabase, reviewerNumber: number): Promise<number> {
  const name = `Sample reviewer ${reviewerNumber}`;
  const { id } = await database
    .insertInto("users")
    .values({ email: `sample-reviewer-${reviewerNumber}@example.com`, name })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ name }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

/** Safe to repeat: it adds no duplicate and leaves other points and reviews alone. */
export async function loadSampleCommunity(database: ServerDatabase): Promise<void> {
  for (const { reviews, ...point } of SAMPLE_POINTS) {
    await upsertPoints(database, [point]);
    for (const [index, [rating, ageDays, text]] of reviews.entries()) {
      const userId = await upsertSampleReviewer(database, index + 1);
      const clock = { now: () => Date.now() - ageDays * DAY_MS };
      await upsertReview({ database, clock }, { pointId: point.id, userId }, { rating, text });
    }
  }
}
