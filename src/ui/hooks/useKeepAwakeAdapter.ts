import type { KeepAwake } from "@/system/keepAwake";

import { createServiceContext } from "../createServiceContext";

export const [KeepAwakeContext, useKeepAwakeAdapter] = createServiceContext<KeepAwake>("KeepAwakeContext");
