// Usage: npm run assets
// Generates every committed image and sound in assets/.
import { runCommand } from "../../server/commands/runCommand";
import { drawAppIcons } from "../assets/drawAppIcons";
import { drawChartImages } from "../assets/drawChartImages";
import { drawCommunityImages } from "../assets/drawCommunityImages";
import { drawMarkerImages } from "../assets/drawMarkerImages";
import { drawPositionImages } from "../assets/drawPositionImages";
import { generateAlarmSounds } from "../assets/generateAlarmSounds";

runCommand(async () => {
  drawAppIcons("assets/images");
  for (const drawImages of [drawChartImages, drawCommunityImages, drawMarkerImages, drawPositionImages]) {
    drawImages("assets/map");
  }
  await generateAlarmSounds("assets/sounds");
});
