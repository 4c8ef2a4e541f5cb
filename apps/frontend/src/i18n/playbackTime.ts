/** Formats `seconds` as m:ss, which is the same in both languages. */
export function formatPlaybackTime(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
