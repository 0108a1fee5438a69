import { useObservableValue } from "@/ui/hooks/useSystem";

import type { AccountState } from "../sessionManager";
import { useCommunityService } from "./useCommunityService";

export function useAccount(): AccountState {
  return useObservableValue(useCommunityService().account);
}
