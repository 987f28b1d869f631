const NAMED_ENTITIES = new Map(
  Object.entries({
    amp: '&',
    lt: '<',
    gt: '>',
    quot: '"',
    apos: "'",
    nbsp: '\xa0',
    lrm: '\u200e',
    rlm: '\u200f',
    hellip: '…',
    ndash: '–',
    mdash: '—',
    lsquo: '‘',
    rsquo: '’',
    ldquo: '“',
    rdquo: '”',
    laquo: '«',
    raquo: '»',
    iexcl: '¡',
    iquest: '¿',
    szlig: 'ß',
    copy: '©',
  }),
);

/** The name of an accented letter, such as `eacute`, is the letter and one of these suffixes. */
const COMBINING_MARKS = new Map(
  Object.entries({
    grave: '\u0300',
    acute: '\u0301',
    circ: '\u0302',
    tilde: '\u0303',
    uml: '\u0308',
    ring: '\u030a',
    cedil: '\u0327',
  }),
);

/** The digit limits keep a numeric reference within the Unicode range. */
const ENTITY = /&(#\d{1,6}|#x[\da-f]{1,5}|[a-z]{2,6});/gi;

function resolveEntity(name: string): string | undefined {
  if (name.startsWith('#')) {
    // Number() reads both `039` and `0x27`.
    return String.fromCodePoint(Number(name.replace('#', '0')));
  }
  const combiningMark = COMBINING_MARKS.get(name.slice(1));
  return combiningMark
    ? (name.charAt(0) + combiningMark).normalize()
    : NAMED_ENTITIES.get(name);
}

export function decodeEntities(text: string): string {
  return text.replace(
    ENTITY,
    (entity, name: string) => resolveEntity(name) ?? entity,
  );
}

/** Escapes only the ampersands that would otherwise start an entity. */
export function escapeEntities(text: string): string {
  return text.replace(ENTITY, '&amp;$1;');
}
