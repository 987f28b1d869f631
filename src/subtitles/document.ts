import type {Cue, SubtitleFormat} from '../types/subtitle';

export const BYTE_ORDER_MARK = '\ufeff';

/** A cue whose `text` is in the file's own markup. */
export interface DocumentCue extends Cue {
  /** Start of the range of `SubtitleDocument.source` that `text` replaces. */
  textStart: number;
  /** Exclusive end of that range. */
  textEnd: number;
  /** Name field of an ASS or SSA event. */
  speaker?: string;
  /** Effect field of an ASS or SSA event. */
  effect?: string;
}

export interface SubtitleDocument {
  format: SubtitleFormat;
  /** The parsed text. Everything outside the cue ranges is written back verbatim. */
  source: string;
  /** In file order. `index` is the zero-based array index. */
  cues: readonly DocumentCue[];
}

export function isSubStation(format: SubtitleFormat): boolean {
  return format === 'ass' || format === 'ssa';
}

/** Returns the text to save as UTF-8. Players need the byte order mark to detect that encoding. */
export function serializeSubtitle({source, cues}: SubtitleDocument): string {
  const chunks = [BYTE_ORDER_MARK];
  let offset = 0;
  for (const cue of cues) {
    chunks.push(source.slice(offset, cue.textStart), cue.text);
    offset = cue.textEnd;
  }
  chunks.push(source.slice(offset));
  return chunks.join('');
}
