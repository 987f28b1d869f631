import {expect, expectEveryRow, test} from './fixtures';

test.describe('a recent show at the end of its season', () => {
  const RECENT_LABEL = 'Breaking Bad 2008 · S01E07';

  test.beforeEach(async ({app}) => {
    await app.openEpisode('breaking bad s1e7');
    await app.openTab('Search');
  });

  test('opens at its saved episode', async ({app}) => {
    await app.pressButton(RECENT_LABEL);
    await expectEveryRow(app, 'S1E7');
  });

  test('continues with the next season', async ({app}) => {
    await app.pressButton(/^Next episode/);
    await expectEveryRow(app, 'S2E1');
  });

  test('does not replace a screen opened while its seasons load', async ({
    app,
    page,
  }) => {
    await app.getButton(RECENT_LABEL).waitFor();
    await app.openApp();
    await app.setScenario({seasons: 'slow'});
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.pressButton(/^Next episode/);
    await app.searchTitle('dune');
    await page.clock.runFor(5000);
    await page.clock.resume();
    await expect(app.getText('Exact matches')).toBeVisible();
  });

  test('is removed by a long press', async ({app}) => {
    await app.longPressItem(app.getButton(RECENT_LABEL));
    await expect(app.getText('Search a movie or show to begin.')).toBeVisible();
  });

  test('is restored by Undo', async ({app}) => {
    await app.pressButton('Edit');
    await app.pressButton('Remove Breaking Bad');
    await app.pressButton('Undo');
    await expect(app.getButton(RECENT_LABEL)).toBeVisible();
  });
});

test('with unknown seasons, an empty next episode offers the next season', async ({
  app,
}) => {
  await app.openEpisode('severance s1e9');
  await app.openTab('Search');
  await app.pressButton(/^Next episode/);
  await app.pressButton('Try S2E1');
  await expectEveryRow(app, 'S2E1');
});

test('Retry recovers from the failure of every source', async ({app}) => {
  await app.setScenario({general1: 'fail', general2: 'fail'});
  await app.pickFirstMatch('the matrix');
  await app.getText('Couldn’t reach any source').waitFor();
  await app.setScenario({general1: 'normal', general2: 'normal'});
  await app.pressButton('Retry');
  await expect(app.getText('11 of 31 subtitles')).toBeVisible();
});

test('disabling every source blocks search', async ({app}) => {
  await app.toggleSource('General 1');
  await app.toggleSource('General 2');
  await app.openTab('Search');
  await expect(app.getText('Enable at least one source')).toBeVisible();
  await expect(app.getTitleField()).not.toBeEditable();
});

test('going offline in the dev panel disables search', async ({app}) => {
  await app.pressButton('Dev panel');
  await app.selectSegment('offline');
  await app.pressButton('Close');
  await expect(app.getText('You’re offline')).toBeVisible();
  await expect(app.getTitleField()).not.toBeEditable();
});

test.describe('a screen that throws', () => {
  test.use({expectedConsoleMessage: /Injected render error/});

  test('offers a way back', async ({app, page}) => {
    await page.route(/ResultsScreen\.tsx/, route =>
      route.fulfill({
        contentType: 'text/javascript',
        body: 'export function ResultsScreen() { throw new Error("Injected render error"); }',
      }),
    );
    await page.reload();
    await app.pickFirstMatch('the matrix');
    await app.pressButton('Go back');
    await expect(app.getText('Exact matches')).toBeVisible();
  });
});
