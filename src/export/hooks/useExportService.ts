import { createServiceContext } from "@/ui/createServiceContext";

import type { ExportService } from "../exportService";

export const [ExportContext, useExportService] = createServiceContext<ExportService>("ExportContext");
