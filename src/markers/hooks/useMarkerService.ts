import { createServiceContext } from "@/ui/createServiceContext";

import type { MarkerService } from "../markerService";

export const [MarkerContext, useMarkerService] = createServiceContext<MarkerService>("MarkerContext");
