import { createSimulatedPhone } from "../../dev/node/simulatedPhone";

/** A fresh install with location allowed, already launched. Returns the phone and every service. */
export async function launchTestApp(options?) {
  const phone = createSimulatedPhone(options);
  return { phone, ...(await phone.launch()) };
}
