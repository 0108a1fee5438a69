export type PhotoOwnerKind = "marker" | "track";

export interface PhotoOwner {
  kind: PhotoOwnerKind;
  id: string;
}

export interface Photo {
  id: string;
  ownerId: string;
  /** The photo's id and an extension, so it is unique and safe in an archive. */
  fileName: string;
  byteCount: number;
  takenAt: number;
}
