/** Maps a title id to a stable hue in degrees, so that namesakes get different colours. */
export function getTitleHue(titleId: string): number {
  return [...titleId].reduce(
    (hue, character) => (hue * 31 + character.charCodeAt(0) * 89) % 359,
    0,
  );
}
