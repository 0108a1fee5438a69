import { createSimulatedPhone } from "../../dev/node/simulatedPhone";

/** Every service and adapter in one object, on an empty database and before `start` has run. */
export async function createTestLibrary() {
  const phone = createSimulatedPhone();
  return { ...phone.adapters, ...(await phone.launchHeadless()), phone };
}

export type TestLibrary = Awaited<ReturnType<typeof createTestLibrary>>;

/** Kills the process and launches a new one on the same storage. */
export async function restartLibrary(library: TestLibrary): Promise<TestLibrary> {
  return { ...library, ...(await library.phone.launch()) };
}
