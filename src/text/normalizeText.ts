/** Lowercase letters that Unicode decomposition does not reduce to the letters typed for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};

const REPLACED_LETTER = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Combining marks, format characters, apostrophes, Hebrew geresh and gershayim, and Arabic tatweel. */
const IGNORED_CHARACTER = /[\p{M}\p{Cf}'’ʼ`\u05f3\u05f4\u0640]/gu;

/** Reduces `text` to lowercase words without diacritics or punctuation, separated by single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER, '')
    .replace(REPLACED_LETTER, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
