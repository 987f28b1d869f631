import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {AppError, ServiceError} from '../../src/services/errors';
import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import type {Cue} from '../../src/types/subtitle';

/** Larger files are not parsed here, since one cue cannot fill them. */
const MAX_ERROR_BYTES = 4096;
const MIN_DIALOGUE_START_MS = 1000;
const MAX_ERROR_START_MS = 60_000;
const MAX_DIALOGUE_DURATION_MS = 60_000;

const QUOTA_WORDS = /\b(quota|limit(s|ed)?|too many|429)\b/i;
const ERROR_WORDS =
  /\b(error|failed|invalid|unavailable|api key|subtitles?)\b/i;

function findOnlyCue(bytes: Uint8Array): Cue | undefined {
  if (bytes.length > MAX_ERROR_BYTES) {
    return undefined;
  }
  try {
    const {cues} = parseSubtitle(utf8toStringLoose(bytes));
    return cues.length === 1 ? cues[0] : undefined;
  } catch (error) {
    // The caller unpacks archives and reports unparsable files.
    if (error instanceof AppError) {
      return undefined;
    }
    throw error;
  }
}

/** A forced subtitle can also have one cue, but that is a short line of dialogue later in the video. */
function isErrorCue({startMs, endMs, text}: Cue): boolean {
  const hasErrorWords = QUOTA_WORDS.test(text) || ERROR_WORDS.test(text);
  return (
    startMs < MIN_DIALOGUE_START_MS ||
    endMs - startMs > MAX_DIALOGUE_DURATION_MS ||
    (hasErrorWords && startMs <= MAX_ERROR_START_MS)
  );
}

/** Throws ServiceError when `bytes` is a subtitle file whose only cue is a server's error message. */
export function throwIfErrorSubtitle(bytes: Uint8Array): void {
  const cue = findOnlyCue(bytes);
  if (cue && isErrorCue(cue)) {
    // The cue text is omitted because it may quote a personal key.
    throw new ServiceError(
      QUOTA_WORDS.test(cue.text) ? 'quota_exceeded' : 'unavailable',
      'Response is an error message in a single-cue subtitle file.',
    );
  }
}
