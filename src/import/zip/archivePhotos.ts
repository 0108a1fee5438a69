import type { Checkpoint } from "@/exchange/checkpoint";

import type { DocumentLinks, FileItem } from "../fileContents";
import type { ZipEntry } from "./zipDirectory";

const PHOTO_NAME = /\.(?:jpe?g|png|heic|heif|webp|gif)$/i;
/** An image that more items show than this is a logo or a legend. */
const MAX_OWNER_COUNT = 10;

/** Archives made on Windows and macOS differ from their documents in case and in Unicode normal form. */
function toLookupKey(path: string): string {
  const segments: string[] = [];
  for (const segment of path.normalize("NFC").toLowerCase().split(/[\\/]/)) {
    if (segment === "..") segments.pop();
    else if (segment !== "." && segment !== "") segments.push(segment);
  }
  return segments.join("/");
}

function decodePercentEscapes(reference: string): string {
  try {
    return decodeURIComponent(reference);
  } catch {
    return reference;
  }
}

export type PhotoIndex = Map<string, ZipEntry>;

export function createPhotoIndex(entries: ZipEntry[]): PhotoIndex {
  return new Map(
    entries.filter(({ name }) => PHOTO_NAME.test(name)).map((entry) => [toLookupKey(entry.name), entry]),
  );
}

/** Sets `photos` on the items of the document `documentName`, and returns the photos' total size. */
export async function attachPhotos(
  links: DocumentLinks,
  documentName: string,
  photoIndex: PhotoIndex,
  checkpoint: Checkpoint,
): Promise<number> {
  function findPhoto(reference: string): ZipEntry | undefined {
    return [reference.trim(), decodePercentEscapes(reference.trim())]
      .flatMap((path) => [`${documentName}/../${path}`, path])
      .map((path) => photoIndex.get(toLookupKey(path)))
      .find((entry) => entry !== undefined);
  }

  const ownersByPhoto = new Map<ZipEntry, Set<FileItem>>();
  for (const [item, references] of links.referencesByItem) {
    for (const photo of references.map(findPhoto)) {
      if (photo) ownersByPhoto.set(photo, (ownersByPhoto.get(photo) ?? new Set()).add(item));
    }
    await checkpoint();
  }
  for (const icon of [...links.iconReferences].map(findPhoto)) {
    if (icon) ownersByPhoto.delete(icon);
  }

  let totalBytes = 0;
  for (const [photo, owners] of ownersByPhoto) {
    if (owners.size > MAX_OWNER_COUNT) continue;
    for (const owner of owners) (owner.photos ??= []).push(photo);
    totalBytes += photo.inflatedSize * owners.size;
  }
  return totalBytes;
}
