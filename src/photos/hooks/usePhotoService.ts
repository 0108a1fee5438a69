import { createServiceContext } from "@/ui/createServiceContext";

import type { PhotoService } from "../photoService";

export const [PhotoContext, usePhotoService] = createServiceContext<PhotoService>("PhotoContext");
