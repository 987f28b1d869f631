import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import {buildPreview, getPreviewText} from '../../src/subtitles/preview';

export const BOM = '\ufeff';

const ASS_HEADER = `[Script Info]
ScriptType: v4.00+

[V4+ Styles]
Format: Name, Fontname, Fontsize, Italic
Style: Default,Arial,20,0
Style: Thought,Arial,20,-1

[Events]
Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text
`;

/** Each cue is a text or an object with `text`. By default cues last 1.9 s and are 0.1 s apart. */
function layOutCues(cues) {
  return cues.map((cue, index) => {
    const fields = typeof cue === 'string' ? {text: cue} : cue;
    const {startMs = index * 2000} = fields;
    const [start, end] = [startMs, startMs + 1900].map(timeMs =>
      new Date(timeMs).toISOString().slice(11, 23),
    );
    return {...fields, start, end};
  });
}

export function createSrt(...cues) {
  return layOutCues(cues)
    .map(({start, end, text}, index) => {
      const timing = `${start} --> ${end}`.replaceAll('.', ',');
      return `${index + 1}\n${timing}\n${text}\n\n`;
    })
    .join('');
}

export function createVtt(...cues) {
  const blocks = layOutCues(cues).map(
    ({start, end, text}) => `${start} --> ${end}\n${text}\n\n`,
  );
  return `WEBVTT\n\n${blocks.join('')}`;
}

export function createAss(...cues) {
  const lines = layOutCues(cues).map(
    ({start, end, text, style = 'Default', name = '', effect = ''}) =>
      `Dialogue: 0,${start.slice(1, -1)},${end.slice(1, -1)},${style},${name},0,0,0,${effect},${text}\n`,
  );
  return ASS_HEADER + lines.join('');
}

export function listCueTexts(source) {
  return parseSubtitle(source).cues.map(cue => cue.text);
}

export function listTimings(source) {
  return parseSubtitle(source).cues.map(cue => [cue.startMs, cue.endMs]);
}

export function listPreviewTexts(source, language = 'en') {
  return buildPreview(parseSubtitle(source), language).map(getPreviewText);
}
