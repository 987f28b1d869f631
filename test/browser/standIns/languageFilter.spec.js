import {expect, expectEveryRow, test} from './fixtures';
import {selectOnlyLanguage, toggleSheetLanguage} from '../steps';

test.describe('on a movie', () => {
  test.beforeEach(({app}) => app.pickFirstMatch('the matrix'));

  test.describe('with a Hebrew device', () => {
    test.use({locale: 'he-IL'});

    test('Hebrew and English are selected, in that order', async ({
      app,
      page,
    }) => {
      await expect(page.getByRole('checkbox', {checked: true})).toHaveText([
        'Hebrew2',
        'English11',
      ]);
      await expect(app.getButton(/DiAMOND/)).toBeInViewport();
    });
  });

  test('"Only French" narrows to the added language', async ({app}) => {
    await app.getChip('French').click();
    await expect(app.getText('14 of 31 subtitles')).toBeVisible();
    await app.pressButton('Only French');
    await expectEveryRow(app, 'French');
  });

  test('a long press selects only that language', async ({app}) => {
    await app.longPressItem(app.getChip('German'));
    await expectEveryRow(app, 'German');
  });

  test('"All languages" shows every row', async ({app}) => {
    await app.pressButton('All languages');
    await expect(app.getText('31 of 31 subtitles')).toBeVisible();
  });

  test('deselecting every chip shows every row', async ({app}) => {
    await app.getChip('English').click();
    await expect(app.getText('31 of 31 subtitles')).toBeVisible();
  });

  test('counts respect the hearing-impaired filter', async ({app}) => {
    await app.openTab('Settings');
    await app.selectSegment('Hide');
    await app.openTab('Search');
    await expect(app.getChip('English')).toHaveText('English10');
    await expect(
      app.getText('1 hidden by the hearing-impaired filter'),
    ).toBeVisible();
  });

  test('a base language includes its variant', async ({app}) => {
    await app.longPressItem(app.getChip('Portuguese'));
    await expect(app.getButton(/Portuguese \(Brazil\) · SRT/)).toBeVisible();
    await expect(app.getItems('subtitle-row')).toHaveCount(2);
  });

  test('a saved file keeps its variant', async ({app}) => {
    await app.longPressItem(app.getChip('Portuguese (Brazil)'));
    await expect(app.getItems('subtitle-row')).toHaveCount(1);
    await app.downloadResult('SiGLA');
    await app.openTab('Library');
    await expect(app.getItems('library-row')).toContainText(
      'Portuguese (Brazil)',
    );
  });

  test('Translate asks for the language of an "Other" file', async ({app}) => {
    await app.longPressItem(app.getChip('Other'));
    await app.downloadResult('mSD');
    await app.pressButton('Translate');
    await app.selectOption('Source language', 'Finnish');
    await expect(app.getText('Finnish → English model')).toBeVisible();
  });

  test('forced subtitles are marked', async ({app}) => {
    await app.openResult('CAKES');
    await app.pressButton('Back');
    await expect(
      app.getButton(/CAKES/).getByText('Forced', {exact: true}),
    ).toBeVisible();
  });

  for (const query of ['german', 'Deutsch', 'de', 'ger']) {
    test(`the sheet finds German by "${query}"`, async ({app}) => {
      await app.pressButton('Choose languages');
      await toggleSheetLanguage(app, query);
      await app.pressButton('Show 13 subtitles');
      await expect(app.getChip('German')).toBeChecked();
    });
  }

  test('Reset restores the default languages', async ({app}) => {
    await app.pressButton('Choose languages');
    await app.pressButton('Only French');
    await expect(app.getButton('Show 3 subtitles')).toBeVisible();
    await app.pressButton('Reset');
    await expect(app.getButton('Show 11 subtitles')).toBeVisible();
  });

  test('saved defaults survive a restart', async ({app, page}) => {
    await app.pressButton('Choose languages');
    await toggleSheetLanguage(app, 'french');
    await app.pressButton('Save as my defaults');
    await app.getButton('These are your defaults').waitFor();
    await page.reload();
    await app.openTab('Settings');
    await expect(app.getText('English, French')).toBeVisible();
  });

  test('new defaults in Settings replace the selection', async ({app}) => {
    await app.getChip('French').click();
    await app.openTab('Settings');
    await app.pressButton(/^Default languages/);
    await toggleSheetLanguage(app, 'english');
    await toggleSheetLanguage(app, 'italian');
    await app.pressButton('Done');
    await app.openTab('Search');
    await expectEveryRow(app, 'Italian');
  });

  test('a missing language leads to Translate with the target set', async ({
    app,
  }) => {
    await selectOnlyLanguage(app, 'swedish');
    await expect(app.getText('No Swedish subtitles')).toBeVisible();
    await app.pressButton('Translate from English');
    await app.openResult('SPARKS');
    await app.pressButton('Download and translate');
    await expect(app.getText('English → Swedish model')).toBeVisible();
  });

  test('a missing language offers the languages that exist', async ({app}) => {
    await selectOnlyLanguage(app, 'swedish');
    await app.pressButton('German 2');
    await expectEveryRow(app, 'German');
  });
});

test('the selection survives steppers, going back and Next episode', async ({
  app,
}) => {
  await app.openEpisode('breaking bad');
  await app.longPressItem(app.getChip('French'));
  await app.pressButton('Increase season');
  await expectEveryRow(app, 'French · S2E1');

  await app.openTab('Search');
  await app.pressButton(/^Next episode/);
  await expectEveryRow(app, 'French · S2E2');
});

test('a language is not called missing while a source has not answered', async ({
  app,
  page,
}) => {
  await app.setScenario({general2: 'timeout'});
  await app.pickFirstMatch('the matrix');
  await selectOnlyLanguage(app, 'swedish');
  await expect(page.getByLabel('Loading subtitles')).toBeVisible();
  await expect(
    app.getText('Nothing in Swedish from the sources that answered'),
  ).toBeVisible();
});

test('the next season is not offered while a source is unavailable', async ({
  app,
}) => {
  await app.setScenario({seasons: 'unknown', general2: 'fail'});
  await app.openEpisode('breaking bad s1e8');
  await expect(
    app.getText('Nothing from the sources that answered'),
  ).toBeVisible();
  await expect(app.getButton('Try S2E1')).toBeHidden();
});
