/** Below 1, Android's picker re-encodes HEIC as JPEG. At 1 it copies the HEIC bytes into a ".jpeg" file. */
export const PHOTO_QUALITY = 0.7;
