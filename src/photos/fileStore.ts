/** The app's photo directory. Files are addressed by name, because iOS moves the directory at each update. */
export interface FileStore {
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Takes over a temporary file from the camera or the gallery. Resolves to its size in bytes. */
  adoptFile(fileName: string, sourceUri: string): Promise<number>;
  readFile(fileName: string): Promise<Uint8Array>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** A URI that an image view can show. */
  getFileUri(fileName: string): string;
}
