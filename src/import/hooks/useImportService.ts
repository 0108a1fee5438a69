import { createServiceContext } from "@/ui/createServiceContext";

import type { ImportService } from "../importService";

export const [ImportContext, useImportService] = createServiceContext<ImportService>("ImportContext");
