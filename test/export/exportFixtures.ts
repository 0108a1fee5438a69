import type { ExportFormat } from "@/export/exportFormats";
import type { ExportOptions } from "@/export/exportService";
import { getMarkers, listAllMarkerIds } from "@/markers/markerRepository";
import { readTrackPoints } from "@/tracks/trackPoints";
import { getTracks, listFinishedTrackIds } from "@/tracks/trackRepository";

import type { SimulatedFile } from "../../dev/simulator/files/simulatedFiles";
import { launchTestApp } from "../support/launchTestApp";

/** Has what the library's fixtures need, as well as every service. */
export async function launchExportApp() {
  const app = await launchTestApp();
  return { ...app.adapters, ...app };
}

export async function exportEverything(
  app,
  format: ExportFormat,
  options?: ExportOptions,
): Promise<SimulatedFile[]> {
  const result = await app.exporter.writeFiles(await app.exporter.planExport("everything"), format, options);
  expect(result.status).toBe("written");
  return result.files.map(({ uri }) => app.phone.files.outputFiles.get(uri));
}

/** Everything that an export must carry. */
export async function readLibrary({ database, photos }) {
  async function readPhotos(kind, id) {
    return Promise.all(
      (await photos.listPhotos(kind, [id])).map(async (photo) =>
        Buffer.from(await photos.readPhoto(photo)).toString("base64"),
      ),
    );
  }
  const markers = await getMarkers(database, await listAllMarkerIds(database));
  const tracks = await getTracks(database, await listFinishedTrackIds(database));

  return {
    markers: await Promise.all(
      markers.map(async ({ id, name, notes, icon, lat, lon, createdAt }) => {
        return { name, notes, icon, lat, lon, createdAt, photos: await readPhotos("marker", id) };
      }),
    ),
    tracks: await Promise.all(
      tracks.map(async ({ id, key, name, notes, color, pointCount }) => {
        const points = await readTrackPoints(database, key, { firstSequence: 0, limit: pointCount });
        const filePoints = points.map((point) => ({ ...point, accuracyM: null }));
        return { name, notes, color, points: filePoints, photos: await readPhotos("track", id) };
      }),
    ),
  };
}

export async function importOnAnotherPhone(files: SimulatedFile[]) {
  const app = await launchTestApp();
  for (const file of files) {
    await app.importer.openUri(app.phone.files.offerFile(file, "ios"));
    await app.importer.importItems();
    expect(app.importer.state.get().status).toBe("done");
  }
  const library = await readLibrary(app);
  app.phone.connection.close();
  return library;
}
