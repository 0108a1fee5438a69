import { createServiceContext } from "@/ui/createServiceContext";

import type { MeasureService } from "../measureService";

export const [MeasureContext, useMeasureService] = createServiceContext<MeasureService>("MeasureContext");
