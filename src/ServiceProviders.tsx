import type { Context, ReactNode } from "react";

import { AnchorContext } from "@/anchor/hooks/useAnchorService";
import { CommunityContext } from "@/community/hooks/useCommunityService";
import { ExportContext } from "@/export/hooks/useExportService";
import { FolderContext } from "@/folders/hooks/useFolderService";
import { type Presentation, PresentationContext } from "@/home/presentation";
import { ImportContext } from "@/import/hooks/useImportService";
import { LakeContext } from "@/lakes/hooks/useLakeServices";
import { LocationAccessContext, PositionContext } from "@/location/hooks/useLocation";
import { MapContext } from "@/map/hooks/useMap";
import { MarkerContext } from "@/markers/hooks/useMarkerService";
import { MeasureContext } from "@/measure/hooks/useMeasureService";
import { PhotoContext } from "@/photos/hooks/usePhotoService";
import { RecorderContext } from "@/recording/hooks/useRecorder";
import { SearchContext } from "@/search/hooks/useSearchService";
import { SettingsContext } from "@/settings/hooks/useSettings";
import { TrackContext } from "@/tracks/hooks/useTrackService";
import { KeepAwakeContext } from "@/ui/hooks/useKeepAwakeAdapter";
import { DatabaseContext } from "@/ui/hooks/useLiveQuery";
import { SystemContext } from "@/ui/hooks/useSystem";

import type { Services } from "./services";

interface ServiceProvidersProps {
  services: Services;
  presentation: Presentation;
  children: ReactNode;
}

export function ServiceProviders({ services, presentation, children }: ServiceProvidersProps): ReactNode {
  let tree = children;

  function addProvider<Value>(ServiceContext: Context<Value | null>, value: Value): void {
    tree = <ServiceContext value={value}>{tree}</ServiceContext>;
  }

  addProvider(PresentationContext, presentation);
  addProvider(SystemContext, services.adapters);
  addProvider(KeepAwakeContext, services.adapters.keepAwake);
  addProvider(DatabaseContext, services.database);
  addProvider(SettingsContext, services.settings);
  addProvider(MapContext, services.map);
  addProvider(LocationAccessContext, services.locationAccess);
  addProvider(PositionContext, services.position);
  addProvider(FolderContext, services.folders);
  addProvider(PhotoContext, services.photos);
  addProvider(TrackContext, services.tracks);
  addProvider(MarkerContext, services.markers);
  addProvider(RecorderContext, services.recorder);
  addProvider(AnchorContext, services.anchor);
  addProvider(MeasureContext, services.measure);
  addProvider(LakeContext, services.lakes);
  addProvider(CommunityContext, services.community);
  addProvider(SearchContext, services.search);
  addProvider(ImportContext, services.importer);
  addProvider(ExportContext, services.exporter);
  return tree;
}
