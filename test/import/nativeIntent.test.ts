import { redirectSystemPath } from "@/app/+native-intent";
import { takeIncomingUri } from "@/import/incomingUris";

function getIncomingId(path: string): string {
  return redirectSystemPath({ path }).replace("/import?incoming=", "");
}

it.each(["content://com.example.mail/message%3A12/att?x=1", "file:///private/var/Inbox/Toho%20spots.gpx"])(
  "hands %s to the import screen unchanged",
  (uri) => {
    expect(takeIncomingUri(getIncomingId(uri))).toBe(uri);
  },
);

it("hands a file over only once", () => {
  const id = getIncomingId("content://mail/1");
  takeIncomingUri(id);
  expect(takeIncomingUri(id)).toBeUndefined();
});

it.each(["limpkin://lakes", "/", "limpkin://import?uri=file:///a.gpx"])(
  "leaves the link %s alone",
  (path) => {
    expect(redirectSystemPath({ path })).toBe(path);
  },
);
