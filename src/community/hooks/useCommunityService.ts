import { createServiceContext } from "@/ui/createServiceContext";

import type { CommunityService } from "../communityService";

export const [CommunityContext, useCommunityService] =
  createServiceContext<CommunityService>("CommunityContext");
