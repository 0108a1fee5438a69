import { useEffect, useState } from "react";

export type LoadResult<Data> =
  | { status: "loading"; data?: undefined }
  | { status: "failed"; data?: undefined; retry: () => void }
  | { status: "loaded"; data: Data };

/** Calls `load`, which must be stable, once and again for each retry. */
export function useLoader<Data>(load: () => Promise<Data>): LoadResult<Data> {
  const [result, setResult] = useState<LoadResult<Data>>({ status: "loading" });

  useEffect(() => {
    function runLoad(): void {
      load().then(
        (data) => setResult({ status: "loaded", data }),
        () => setResult({ status: "failed", retry: runLoad }),
      );
    }
    runLoad();
  }, [load]);

  return result;
}
