import { createServiceContext } from "@/ui/createServiceContext";

import type { FolderService } from "../folderService";

export const [FolderContext, useFolderService] = createServiceContext<FolderService>("FolderContext");
