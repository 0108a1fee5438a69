export function useHasActiveTrack(): boolean {
  return false;
}
