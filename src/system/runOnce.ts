/** Returns a function that shares the first successful result of `operation`. A failure is tried again. */
export function runOnce<Result>(operation: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () =>
    (result ??= operation().catch((error: unknown) => {
      result = null;
      throw error;
    }));
}
