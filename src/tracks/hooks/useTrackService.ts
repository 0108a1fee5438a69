import { createServiceContext } from "@/ui/createServiceContext";

import type { TrackService } from "../trackService";

export const [TrackContext, useTrackService] = createServiceContext<TrackService>("TrackContext");
