import { createServiceContext } from "@/ui/createServiceContext";

import type { AnchorService } from "../anchorService";

export const [AnchorContext, useAnchorService] = createServiceContext<AnchorService>("AnchorContext");
