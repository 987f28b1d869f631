import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {toLanguageRef} from '../../src/languages/languages';
import {
  countByLanguage,
  filterByHearingImpaired,
  filterByLanguage,
  listResultLanguages,
  mergeResults,
} from '../../src/search/results';
import {SOURCE_IDS} from '../../src/types/subtitle';

function createResult(sourceFileId, tag, fields) {
  return {sourceId: 'general1', sourceFileId, ...toLanguageRef(tag), ...fields};
}

const listIds = results => results.map(result => result.sourceFileId);

describe('mergeResults', () => {
  test('sorts by downloads, with missing counts after zero', () => {
    const results = [
      createResult('missing', 'en'),
      createResult('zero', 'en', {downloads: 0}),
      createResult('nine', 'en', {downloads: 9}),
    ];
    expect(listIds(mergeResults([results]))).toEqual([
      'nine',
      'zero',
      'missing',
    ]);
  });

  test('drops a repeated file id only within one source', () => {
    const result = createResult('1', 'en');
    const otherResult = {...result, sourceId: 'general2'};
    expect(mergeResults([[result, result], [otherResult]])).toEqual([
      result,
      otherResult,
    ]);
  });
});

describe('filterByLanguage', () => {
  const results = ['en', 'pt', 'pt-BR', 'fr', 'he'].map(tag =>
    createResult(tag, tag),
  );

  test.each([
    ['a base language includes its variants', ['pt'], ['pt', 'pt-BR']],
    ['a variant excludes its base language', ['pt-BR'], ['pt-BR']],
    ['default languages sort first', ['fr', 'en', 'he'], ['he', 'en', 'fr']],
    ['overlapping tags show a row once', ['pt-BR', 'pt'], ['pt-BR', 'pt']],
    ['no selection shows every row', [], ['he', 'en', 'pt', 'pt-BR', 'fr']],
  ])('%s', (_description, selection, expected) => {
    const rows = filterByLanguage(results, selection, ['he', 'en']);
    expect(listIds(rows)).toEqual(expected);
  });
});

test('result languages are listed by count, with "Other" last', () => {
  const results = ['und', 'und', 'und', 'ar', 'fr', 'fr'].map(tag =>
    createResult(tag, tag),
  );
  expect(listResultLanguages(results)).toEqual(['fr', 'ar', 'und']);
});

describe('properties', () => {
  const TAGS = [
    'en',
    'fr',
    'he',
    'pt',
    'pt-BR',
    'zh',
    'zh-Hans',
    'zh-Hant',
    'und',
  ];
  const tagList = fc.shuffledSubarray(TAGS);
  const createResponse = sourceId =>
    fc.array(
      fc
        .tuple(
          fc.nat(30).map(String),
          fc.constantFrom(...TAGS),
          fc.record({
            sourceId: fc.constant(sourceId),
            downloads: fc.option(fc.nat(3), {nil: undefined}),
            hearingImpaired: fc.boolean(),
          }),
        )
        .map(fields => createResult(...fields)),
      {size: 'medium'},
    );
  const input = fc.record({
    responses: fc.tuple(...SOURCE_IDS.map(createResponse)),
    responseOrder: fc.shuffledSubarray([0, 1, 2], {minLength: 3}),
    selection: tagList,
    defaults: tagList,
    hiFilter: fc.constantFrom('all', 'hide', 'only'),
  });
  const assertProperty = predicate =>
    fc.assert(fc.property(input, predicate), {seed: 4, numRuns: 200});

  function listRows({responses, selection, defaults, hiFilter}) {
    const rows = filterByLanguage(mergeResults(responses), selection, defaults);
    return filterByHearingImpaired(rows, hiFilter);
  }

  test('a count equals the rows shown when its language alone is selected', () => {
    assertProperty(state => {
      const counts = countByLanguage(
        filterByHearingImpaired(mergeResults(state.responses), state.hiFilter),
      );
      for (const tag of TAGS) {
        expect(listRows({...state, selection: [tag]})).toHaveLength(
          counts.get(tag) ?? 0,
        );
      }
    });
  });

  test('no row outside the selection is shown', () => {
    assertProperty(state => {
      fc.pre(state.selection.length > 0);
      const unselectedRows = listRows(state).filter(
        ({language, variant}) =>
          !state.selection.includes(language) &&
          !state.selection.includes(variant),
      );
      expect(unselectedRows).toEqual([]);
    });
  });

  test('the order does not depend on which source responds first', () => {
    assertProperty(state => {
      const responses = state.responseOrder.map(
        index => state.responses[index],
      );
      expect(listRows({...state, responses})).toEqual(listRows(state));
    });
  });
});
