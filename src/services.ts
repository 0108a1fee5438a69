import { type AnchorAdapters, type AnchorService, createAnchorService } from "@/anchor/anchorService";
import {
  type CommunityAdapters,
  type CommunityService,
  createCommunityService,
} from "@/community/communityService";
import type { Database, SqlConnection } from "@/database/database";
import { openDatabase } from "@/database/openDatabase";
import { createExportService, type ExportAdapters, type ExportService } from "@/export/exportService";
import { createFolderService, type FolderService } from "@/folders/folderService";
import { createImportService, type ImportAdapters, type ImportService } from "@/import/importService";
import type { LakeAdapters } from "@/lakes/lakeAdapters";
import { createLakeServices, type LakeServices } from "@/lakes/lakeServices";
import { createLocationAccess, type LocationAccess } from "@/location/locationAccess";
import type { LocationFix } from "@/location/locationFix";
import { startLocationMonitor } from "@/location/locationMonitor";
import type { LocationProvider } from "@/location/locationProvider";
import { createLocationTask, type LocationTask } from "@/location/locationTask";
import { createPositionService, type PositionService } from "@/location/positionService";
import { createMapController, type MapController } from "@/map/mapController";
import { createMarkerService, type MarkerService } from "@/markers/markerService";
import { createMeasureService, type MeasureService } from "@/measure/measureService";
import { createPhotoService, type PhotoAdapters, type PhotoService } from "@/photos/photoService";
import { createRecorder, type Recorder } from "@/recording/recorder";
import { createSearchService, type SearchAdapters, type SearchService } from "@/search/searchService";
import { createSettingsService, type SettingsService } from "@/settings/settingsService";
import type { KeyValueStore } from "@/system/keyValueStore";
import { runOnce } from "@/system/runOnce";
import type { SystemAdapters } from "@/system/systemAdapters";
import { createTrackService, type TrackService } from "@/tracks/trackService";

import { MIGRATIONS } from "./migrations";

/** Everything that differs between a phone, the preview and a test. */
export interface Adapters
  extends
    SystemAdapters,
    AnchorAdapters,
    CommunityAdapters,
    ExportAdapters,
    ImportAdapters,
    LakeAdapters,
    PhotoAdapters,
    SearchAdapters {
  locationProvider: LocationProvider;
  keyValueStore: KeyValueStore;
  openConnection(): Promise<SqlConnection>;
}

export interface Services {
  adapters: Adapters;
  database: Database;
  settings: SettingsService;
  map: MapController;
  locationTask: LocationTask;
  locationAccess: LocationAccess;
  position: PositionService;
  folders: FolderService;
  photos: PhotoService;
  tracks: TrackService;
  markers: MarkerService;
  recorder: Recorder;
  anchor: AnchorService;
  measure: MeasureService;
  lakes: LakeServices;
  community: CommunityService;
  search: SearchService;
  importer: ImportService;
  exporter: ExportService;
  /** The launch work that a headless start does not need. Runs once, when the UI first mounts. */
  start(): Promise<void>;
}

/** The composition root. Each factory picks what it needs from the object that it is given. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const database = await openDatabase(await adapters.openConnection(), MIGRATIONS);
  const core = {
    ...adapters,
    database,
    settings: await createSettingsService(database),
    map: await createMapController(adapters),
    locationTask: createLocationTask(adapters),
    locationAccess: createLocationAccess(adapters),
    position: createPositionService(adapters),
  };
  const { settings, map, locationTask, locationAccess, position } = core;

  const folders = createFolderService(core);
  const photos = createPhotoService(core);
  const tracks = createTrackService({ ...core, folders, photos });
  const markers = createMarkerService({ ...core, folders, photos });
  const recorder = await createRecorder(core);
  const anchor = await createAnchorService(core);
  const lakes = await createLakeServices(core);
  const community = createCommunityService(core);
  const importer = createImportService({ ...core, folders, photos });
  const exporter = createExportService({ ...core, photos });

  for (const { locationConsumer } of [anchor, position, recorder]) locationTask.addConsumer(locationConsumer);

  async function startServices(): Promise<void> {
    const operations = [anchor, recorder, folders, photos, tracks, markers, lakes, community, exporter].map(
      (service) => service.start(),
    );
    for (const result of await Promise.allSettled([...operations, startLocationMonitor(core)])) {
      if (result.status === "rejected") adapters.logError("start", result.reason);
    }
  }

  return {
    adapters,
    database,
    settings,
    map,
    locationTask,
    locationAccess,
    position,
    folders,
    photos,
    tracks,
    markers,
    recorder,
    anchor,
    measure: createMeasureService(),
    lakes,
    community,
    search: createSearchService(core),
    importer,
    exporter,
    start: runOnce(startServices),
  };
}

export interface ServiceLoader {
  loadServices(): Promise<Services>;
  /** The body of the background location task. */
  processBatch(batch: readonly LocationFix[]): Promise<void>;
}

/** The UI and the background task share one set of services, whichever of them needs it first. */
export function createServiceLoader(adapters: Adapters): ServiceLoader {
  const loadServices = runOnce(() =>
    createServices(adapters).catch((error: unknown) => {
      adapters.logError("createServices", error);
      throw error;
    }),
  );
  return {
    loadServices,
    processBatch: async (batch) => (await loadServices()).locationTask.processBatch(batch),
  };
}
