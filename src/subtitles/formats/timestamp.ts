const FIELD = String.raw`(-?\d{1,6})`;

/**
 * Pattern source of `[-][hours:]minutes:seconds[.fraction]`. Tools that shift
 * a time below zero write the sign either first or on each field.
 */
export const TIMESTAMP = String.raw`(-)?(?:${FIELD}: ?)?${FIELD}: ?${FIELD}(?:[.,:] ?(-?\d{1,3})\d*)?`;

export const TIMESTAMP_GROUP_COUNT = 5;

/** Returns the milliseconds of the TIMESTAMP whose capture groups start at `firstGroup`. */
export function readTimestamp(
  match: RegExpExecArray,
  firstGroup: number,
): number {
  const isNegative = match[firstGroup] !== undefined;
  const hours = Number(match[firstGroup + 1] ?? 0);
  const minutes = Number(match[firstGroup + 2]);
  const seconds = Number(match[firstGroup + 3]);
  const milliseconds = Number(match[firstGroup + 4]?.padEnd(3, '0') ?? 0);
  const totalMs = ((hours * 60 + minutes) * 60 + seconds) * 1000 + milliseconds;
  return isNegative ? -totalMs : totalMs;
}
