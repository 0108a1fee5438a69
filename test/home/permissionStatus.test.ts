import { getLocationStatus } from "@/home/settings/permissionStatus";

import { GRANTED_PERMISSIONS } from "../../dev/simulator/simulatedLocation";

it.each([
  [{}, "All the time", true],
  [{ scope: "whileUsing" }, "While using the app", false],
  [{ isPrecise: false }, "Approximate only", false],
  [{ scope: "denied", isPrecise: false }, "Not allowed", false],
  [{ areServicesEnabled: false }, "Off on this phone", false],
])("describes %j as %s", (changes, label, isSufficient) => {
  expect(getLocationStatus({ ...GRANTED_PERMISSIONS, ...changes })).toEqual({ label, isSufficient });
});
