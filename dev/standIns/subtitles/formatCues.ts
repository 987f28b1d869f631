import type {SubtitleFormat} from '../../../src/types/subtitle';

const FIRST_CUE_START_MS = 1000;
const CUE_INTERVAL_MS = 3000;
const CUE_DURATION_MS = 2750;

interface TimedText {
  /** `HH:MM:SS.mmm` */
  start: string;
  end: string;
  text: string;
}

const ASS_HEADER = `[Script Info]
ScriptType: v4.00+

[V4+ Styles]
Format: Name, Fontname, Fontsize, PrimaryColour, Bold, Italic, Alignment
Style: Default,Arial,20,&H00FFFFFF,0,0,2

[Events]
Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text
`;

const SSA_HEADER = `[Script Info]
ScriptType: v4.00

[V4 Styles]
Format: Name, Fontname, Fontsize, PrimaryColour, Bold, Italic, Alignment
Style: Default,Arial,20,16777215,0,0,2

[Events]
Format: Marked, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text
`;

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 23);
}

function formatSrtCue({start, end, text}: TimedText, index: number): string {
  const timing = `${start} --> ${end}`.replaceAll('.', ',');
  return `${index + 1}\n${timing}\n${text}\n\n`;
}

function formatVttCue({start, end, text}: TimedText): string {
  return `${start} --> ${end}\n${text}\n\n`;
}

function formatDialogue(firstField: string, cue: TimedText): string {
  // H:MM:SS.cc
  const timing = [cue.start, cue.end].map(time => time.slice(1, -1)).join(',');
  const text = cue.text
    .replaceAll('<i>', '{\\i1}')
    .replaceAll('</i>', '{\\i0}')
    .replaceAll('\n', '\\N');
  return `Dialogue: ${firstField},${timing},Default,,0,0,0,,${text}\n`;
}

const WRITERS: Record<
  SubtitleFormat,
  {header: string; formatCue(cue: TimedText, index: number): string}
> = {
  srt: {header: '', formatCue: formatSrtCue},
  vtt: {header: 'WEBVTT\n\n', formatCue: formatVttCue},
  ass: {header: ASS_HEADER, formatCue: cue => formatDialogue('0', cue)},
  ssa: {header: SSA_HEADER, formatCue: cue => formatDialogue('Marked=0', cue)},
};

/** Writes `cueTexts`, which use SRT markup, as a file with a cue every 3 seconds. */
export function formatCues(cueTexts: string[], format: SubtitleFormat): string {
  const {header, formatCue} = WRITERS[format];
  const cues = cueTexts.map((text, index) => {
    const startMs = FIRST_CUE_START_MS + index * CUE_INTERVAL_MS;
    return {
      start: formatTimestamp(startMs),
      end: formatTimestamp(startMs + CUE_DURATION_MS),
      text,
    };
  });
  return header + cues.map(formatCue).join('');
}
