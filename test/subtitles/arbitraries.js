import fc from 'fast-check';
import {createAss, createSrt, createVtt} from './samples';

export const PROPERTY_OPTIONS = {seed: 1, numRuns: 200};

/** Text that mixes the syntax of all formats with arbitrary Unicode. */
export const adversarialText = fc
  .array(
    fc.oneof(
      fc.constantFrom(
        ...'\n|\n\n|\r|\u2028| |-->|{|}|<|>|\\|\\N|\\n|\\h|&|&nbsp;|&#10;|<i>|</i>|<br>|{\\p1}|NOTE|42|\ufeff|\u202b|word|你好|שלום'.split(
          '|',
        ),
        '00:00:01,000 --> 00:00:02,000',
        'Dialogue: 0,0:00:01.00,0:00:02.00,Default,,0,0,0,,',
      ),
      fc.string({unit: 'binary', maxLength: 4}),
    ),
    {maxLength: 8},
  )
  .map(parts => parts.join(''));

const phrase = fc.constantFrom(
  'The tide is turning',
  'and we are late.',
  'Ask Mr. Okafor, please',
  'Wait...',
  '...for me!',
  'ALL ABOARD',
  '[horn blares]',
  '♪ over the sea ♪',
  '1984',
  '船が出る。',
);

const styledPhrase = fc
  .tuple(phrase, fc.constantFrom('', '', 'i', 'b'))
  .map(([text, tag]) => (tag ? `<${tag}>${text}</${tag}>` : text));

const line = fc
  .tuple(
    fc.constantFrom('', '', '- ', 'ADA: '),
    fc.array(styledPhrase, {minLength: 1, maxLength: 3}),
  )
  .map(([prefix, phrases]) => prefix + phrases.join(' '));

const cueText = fc.array(line, {maxLength: 3}).map(lines => lines.join('\n'));

function convertToAss(text) {
  return text
    .replace(/<(\w)>/g, '{\\$11}')
    .replace(/<\/(\w)>/g, '{\\$10}')
    .replaceAll('\n', '\\N');
}

export const subtitleSource = fc
  .tuple(
    fc.constantFrom(createSrt, createVtt, (...texts) =>
      createAss(...texts.map(convertToAss)),
    ),
    fc.array(cueText, {minLength: 1, maxLength: 6}),
    fc.constantFrom('\n', '\r\n', '\r'),
  )
  .map(([createSource, texts, lineEnding]) =>
    createSource(...texts).replaceAll('\n', lineEnding),
  );

const mutation = fc.record({
  position: fc.nat(),
  deleteCount: fc.nat(12),
  insertion: fc.oneof(
    fc.uint8Array({maxLength: 4}),
    adversarialText.map(text => Buffer.from(text)),
  ),
});

/** Applies random deletions and insertions to the bytes that `bytesArbitrary` generates. */
export function mutateBytes(bytesArbitrary) {
  return fc
    .tuple(bytesArbitrary, fc.array(mutation, {maxLength: 6}))
    .map(([original, mutations]) => {
      const bytes = [...original];
      for (const {position, deleteCount, insertion} of mutations) {
        bytes.splice(position % (bytes.length + 1), deleteCount, ...insertion);
      }
      return Uint8Array.from(bytes);
    });
}
