import type {DocumentCue} from '../document';
import {readTimestamp, TIMESTAMP, TIMESTAMP_GROUP_COUNT} from './timestamp';

const DEFAULT_EVENT_FORMAT =
  'Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text';

/** The length limit bounds the size of the pattern that is built from the line. */
const FORMAT_LINE = /^[ \t]*Format:(.{1,500})/gim;
const STYLE_LINE = /^[ \t]*Style:(.*)/gim;

const STYLES_HEADING = /^[ \t]*\[V4(\+*) Styles\]/im;
const SCRIPT_TYPE = /^[ \t]*(?:ScriptType: *v4\.00(\+*)|Dialogue: *Marked)/im;

const ANY_VALUE = String.raw`[^,\r\n]*`;
const IGNORED_FIELD = {pattern: ANY_VALUE, groupCount: 0};
const STRING_FIELD = {pattern: `(${ANY_VALUE})`, groupCount: 1};
const TIME_FIELD = {
  pattern: ` *${TIMESTAMP} *`,
  groupCount: TIMESTAMP_GROUP_COUNT,
};

const EVENT_FIELDS = new Map([
  ['start', TIME_FIELD],
  ['end', TIME_FIELD],
  ['style', STRING_FIELD],
  ['name', STRING_FIELD],
  ['effect', STRING_FIELD],
  ['text', {pattern: String.raw`([^\r\n]*)`, groupCount: 1}],
]);

function parseFieldNames(formatLine: string): string[] {
  return formatLine.split(',').map(name => name.trim().toLowerCase());
}

/** Returns the field names of the first Format line that has all `requiredNames`. */
function findFieldNames(
  source: string,
  requiredNames: string[],
): string[] | undefined {
  for (const [, formatLine = ''] of source.matchAll(FORMAT_LINE)) {
    const names = parseFieldNames(formatLine);
    if (requiredNames.every(name => names.includes(name))) {
      return names;
    }
  }
  return undefined;
}

/** Builds the pattern of a Dialogue line. Group 1 captures everything before the text. */
function createDialoguePattern(fieldNames: string[]) {
  const fields = fieldNames.map((name, index) => {
    const isDuplicate = fieldNames.indexOf(name) < index;
    return isDuplicate
      ? IGNORED_FIELD
      : (EVENT_FIELDS.get(name) ?? IGNORED_FIELD);
  });
  const patterns = fields.map(field => field.pattern);
  const textIndex = fieldNames.indexOf('text');
  const beforeText = [...patterns.slice(0, textIndex), ''].join(',');
  const fromText = patterns.slice(textIndex).join(',');

  /** Returns -1, which selects no capture, for an absent field. */
  const findGroup = (name: string) =>
    fieldNames.includes(name)
      ? fields
          .slice(0, fieldNames.indexOf(name))
          .reduce((group, field) => group + field.groupCount, 2)
      : -1;

  return {
    pattern: new RegExp(`^([ \t]*Dialogue: ?${beforeText})${fromText}$`, 'gim'),
    groups: {
      start: findGroup('start'),
      end: findGroup('end'),
      style: findGroup('style'),
      name: findGroup('name'),
      effect: findGroup('effect'),
      text: findGroup('text'),
    },
  };
}

export function parseSubStation(source: string): DocumentCue[] {
  const {pattern, groups} = createDialoguePattern(
    findFieldNames(source, ['start', 'end', 'text']) ??
      parseFieldNames(DEFAULT_EVENT_FORMAT),
  );
  const cues: DocumentCue[] = [];
  for (let line = pattern.exec(source); line; line = pattern.exec(source)) {
    const text = line[groups.text] ?? '';
    const textStart = line.index + (line[1] ?? '').length;
    cues.push({
      index: cues.length,
      startMs: readTimestamp(line, groups.start),
      endMs: readTimestamp(line, groups.end),
      text,
      textStart,
      textEnd: textStart + text.length,
      styleTag: line[groups.style],
      speaker: line[groups.name],
      effect: line[groups.effect],
    });
  }
  return cues;
}

export function detectSubStationVersion(source: string): 'ass' | 'ssa' {
  const version = STYLES_HEADING.exec(source) ?? SCRIPT_TYPE.exec(source);
  return version && !version[1] ? 'ssa' : 'ass';
}

/** Players ignore the surrounding spaces and a leading asterisk of a style name. */
export function normalizeStyleName(name: string): string {
  return name.trim().replace(/^\*/, '');
}

/** Returns the normalised names of the styles in `source` that are italic. */
export function findItalicStyles(source: string): Set<string> {
  const fieldNames = findFieldNames(source, ['name', 'italic']) ?? [];
  const italicStyles = new Set<string>();
  for (const [, styleLine = ''] of source.matchAll(STYLE_LINE)) {
    const values = styleLine.split(',');
    const name = values[fieldNames.indexOf('name')];
    if (name && Number(values[fieldNames.indexOf('italic')])) {
      italicStyles.add(normalizeStyleName(name));
    }
  }
  return italicStyles;
}
