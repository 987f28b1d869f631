const SEPARATORS = /[\s._,+/[\](){}-]+/g;

function delimitTokens(text: string): string {
  return ` ${text} `.toLowerCase().replace(SEPARATORS, ' ');
}

/** Tests whether `release` contains `releaseGroup` as whole tokens, ignoring case. */
export function hasReleaseGroup(
  release: string,
  releaseGroup: string,
): boolean {
  const groupTokens = delimitTokens(releaseGroup);
  return groupTokens !== ' ' && delimitTokens(release).includes(groupTokens);
}
