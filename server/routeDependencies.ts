import type { Clock } from "@/system/clock";

import type { SendSignInCode } from "./auth/codeMailer";
import type { ServerDatabase } from "./database/schema";
import type { EnforceRateLimit } from "./rateLimiter";

export interface Store {
  database: ServerDatabase;
  clock: Pick<Clock, "now">;
}

export interface RouteDependencies {
  store: Store;
  enforceRateLimit: EnforceRateLimit;
  sendSignInCode: SendSignInCode;
}
