import { createCommunityService } from "@/community/communityService";
import { CREATE_COMMUNITY_TABLES } from "@/community/migrations";
import { openDatabase } from "@/database/openDatabase";

import { openNodeConnection } from "../../dev/node/nodeConnection";
import { createSimulatedSystem } from "../../dev/simulator/simulatedSystem";
import { HAZARD, MARINA } from "../fakes/communityFixtures";
import { createFakeCommunityAdapters } from "../fakes/fakeCommunityAdapters";

export const EMAIL = "angler@example.com";

/** The fakes and the in-memory database use only promises, so one macrotask lets all their work finish. */
export function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A started community service whose server has two points. */
export async function createTestCommunity() {
  const system = createSimulatedSystem();
  const adapters = createFakeCommunityAdapters(system);
  const database = await openDatabase(openNodeConnection(), [CREATE_COMMUNITY_TABLES]);
  for (const point of [MARINA, HAZARD]) adapters.communityServer.points.set(point.id, point);

  /** Starts a new service on the same storage, as the launch after a killed process does. */
  async function launchService() {
    const service = createCommunityService({ ...system, ...adapters, database });
    await service.start();
    await waitUntilIdle();
    return service;
  }
  const community = await launchService();

  async function signIn(email = EMAIL): Promise<void> {
    await community.requestCode(email);
    await community.signIn(email, adapters.communityServer.getSignInCode(email));
    await waitUntilIdle();
  }

  return { ...system, ...adapters, database, community, launchService, signIn };
}
