import { mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import path from "node:path";

/**
 * Lets `writeFiles` fill a staging directory, and moves its files into `directory` only if it succeeds.
 * The staging directory is inside `directory`, since a rename cannot cross file systems.
 */
export async function replaceFiles<Result>(
  directory: string,
  writeFiles: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(directory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(directory, ".staging-"));
  try {
    const result = await writeFiles(stagingDirectory);
    for (const fileName of await readdir(stagingDirectory)) {
      await rename(path.join(stagingDirectory, fileName), path.join(directory, fileName));
    }
    return result;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
