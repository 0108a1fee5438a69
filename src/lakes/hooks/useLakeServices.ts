import { createServiceContext } from "@/ui/createServiceContext";

import type { LakeServices } from "../lakeServices";

export const [LakeContext, useLakeServices] = createServiceContext<LakeServices>("LakeContext");
