// Usage: npm run charts:fetch [-- --shorelines-url URL --ramps-url URL]
import { parseArgs } from "node:util";

import { loadLakeCatalog } from "@/lakes/catalog/lakeCatalog";

import { runCommand } from "../../server/commands/runCommand";
import { fetchSources } from "../fetch/fetchSources";
import { getSourceDirectory } from "./commandOptions";

const SHORELINES_URL = "http://publicfiles.dep.state.fl.us/otis/gis/data/LAKES_AREAS.zip";
const RAMPS_URL =
  "https://gis.myfwc.com/mapping/rest/services/Open_Data/FWC_Florida_Boat_Ramp_Inventory/MapServer/4/query";

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      "shorelines-url": { type: "string", default: SHORELINES_URL },
      "ramps-url": { type: "string", default: RAMPS_URL },
    },
  });
  await fetchSources({
    shorelinesUrl: new URL(values["shorelines-url"]),
    rampsUrl: new URL(values["ramps-url"]),
    catalog: loadLakeCatalog(),
    sourceDirectory: getSourceDirectory(),
    reportProgress: console.log,
  });
});
