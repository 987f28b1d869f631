export interface Tag {
  /** Verbatim markup: a tag, an ASS override block or drawing commands. */
  source: string;
  /** Offset in the line's text of the character that follows the tag. */
  offset: number;
}

/** One displayed line of a cue, with its markup held apart from its text. */
export interface MarkupLine {
  /** Without tags, escapes, direction marks or surrounding whitespace. */
  text: string;
  /** In ascending offset order. */
  tags: Tag[];
}

export function shiftTags(tags: Tag[], distance: number): Tag[] {
  return tags.map(({source, offset}) => ({source, offset: offset + distance}));
}

/** Removes surrounding whitespace. Tags within it move to the nearest edge. */
export function trimLine(line: MarkupLine): MarkupLine {
  const text = line.text.trim();
  const indentLength = line.text.length - line.text.trimStart().length;
  const tags = line.tags.map(({source, offset}) => ({
    source,
    offset: Math.min(Math.max(offset - indentLength, 0), text.length),
  }));
  return {text, tags};
}
