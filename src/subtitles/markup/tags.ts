const HTML_ITALIC = /^[<{] ?(\/?) ?(?:i|em|y:i)\b/i;

/** An ASS `\i` override with an optional value, or a `\r` reset with an optional style name. */
const ITALIC_OVERRIDE = /\\(?:i([01]?)(?![a-z])|r([^\\}]*))/g;
const DRAWING_OVERRIDE = /\\p(\d+)/g;

/** An HTML end tag, a VTT timestamp, or ASS overrides that all restore a default. */
const CLOSING_TAG = /^(?:[<{] ?\/|<\d|\{(?:\\(?:[ibus]0?|\d?c|f[ns]|r))+\}$)/;

const VOICE_TAG = /^<v(?:\.\S*)?\s(.*)>$/;

function findLastMatch(tag: string, pattern: RegExp) {
  return [...tag.matchAll(pattern)].pop();
}

export function isClosingTag(tag: string): boolean {
  return CLOSING_TAG.test(tag);
}

/** Returns the speaker name of a VTT voice tag. */
export function getVoiceName(tag: string): string | undefined {
  return VOICE_TAG.exec(tag)?.[1];
}

/** Returns whether drawing commands follow `tag`, or undefined if it does not set that state. */
export function getDrawingState(tag: string): boolean | undefined {
  const override = findLastMatch(tag, DRAWING_OVERRIDE);
  return override && Number(override[1]) > 0;
}

/**
 * Returns whether italic text follows `tag`, or undefined if it does not set
 * that state. `isStyleItalic` receives an empty name for the cue's own style.
 */
export function getItalicState(
  tag: string,
  isStyleItalic: (styleName: string) => boolean,
): boolean | undefined {
  const override = findLastMatch(tag, ITALIC_OVERRIDE);
  if (override) {
    const [, value, styleName = ''] = override;
    return value ? value === '1' : isStyleItalic(styleName);
  }
  const htmlTag = HTML_ITALIC.exec(tag);
  return htmlTag ? htmlTag[1] !== '/' : undefined;
}
