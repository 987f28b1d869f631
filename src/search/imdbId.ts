/** Returns the first IMDb title id in `text`, in lowercase. */
export function findImdbId(text: string): string | undefined {
  return /\btt\d{7,10}\b/i.exec(text)?.[0].toLowerCase();
}

export function isImdbId(text: string): boolean {
  return findImdbId(text) === text;
}
