import { createSimulatedPhone } from "../../dev/node/simulatedPhone";
import { HAZARD, MARINA } from "../fakes/communityFixtures";
import { createFakeCommunityAdapters } from "../fakes/fakeCommunityAdapters";
import { flushPromises } from "../support/flushPromises";

export const EMAIL = "angler@example.com";

/** A launched app whose in-memory community server has two points. */
export async function createTestCommunity() {
  const phone = createSimulatedPhone();
  const { communityServer, ...fakeAdapters } = createFakeCommunityAdapters(phone.system);
  Object.assign(phone.adapters, fakeAdapters);
  for (const point of [MARINA, HAZARD]) communityServer.points.set(point.id, point);

  const services = await phone.launch();
  const { community } = services;

  /** Kills the process and returns the community service of the next launch. */
  async function launchService() {
    const { community: nextCommunity } = await phone.launch();
    await flushPromises();
    return nextCommunity;
  }

  async function signIn(email = EMAIL): Promise<void> {
    await community.requestCode(email);
    await community.signIn(email, communityServer.getSignInCode(email));
    await flushPromises();
  }

  return {
    ...phone.adapters,
    ...phone.system,
    phone,
    services,
    community,
    communityServer,
    launchService,
    signIn,
  };
}
