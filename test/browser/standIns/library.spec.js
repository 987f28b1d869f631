import {expect, test} from './fixtures';
import {downloadMatrixRelease} from '../steps';

test.describe('downloading', () => {
  test.beforeEach(({app}) => app.pickFirstMatch('the matrix'));

  test('an archive with one subtitle unpacks it', async ({app}) => {
    await app.downloadResult('AMIABLE');
    await expect(app.getItems('preview-cue')).toHaveCount(8);
  });

  test('an archive with several subtitles asks for a choice', async ({app}) => {
    await app.openResult('DIMENSION');
    await app.pressButton('Download');
    await app.pressButton(/Forced\.srt/);
    await expect(app.getItems('preview-cue')).toHaveCount(2);
  });

  test('a file over 5 MB is rejected', async ({app}) => {
    await app.openResult('TERMiNAL');
    await app.pressButton('Download');
    await expect(app.getText('over the 5 MB limit')).toBeVisible();
  });

  test('past the quota shows the limit message', async ({app}) => {
    await app.setScenario({general1: 'quota'});
    await app.openResult('SPARKS');
    await app.pressButton('Download');
    await expect(
      app.getText('Download limit reached at this source; try another.'),
    ).toBeVisible();
  });

  test('is disabled offline', async ({app, context}) => {
    await app.openResult('SPARKS');
    await context.setOffline(true);
    await expect(app.getText('You’re offline')).toBeVisible();
    await expect(app.getButton('Download')).toBeDisabled();
  });
});

test.describe('a downloaded file', () => {
  test.beforeEach(({app}) => downloadMatrixRelease(app));

  test('opens offline after a restart', async ({app, context}) => {
    await app.openApp();
    await app.page.evaluate(
      'Promise.all([...document.fonts].map(font => font.load()))',
    );
    await context.setOffline(true);
    await app.openTab('Library');
    await app.getItems('library-row').click();
    await expect(app.getItems('preview-cue')).toHaveCount(8);
  });

  test('is deleted by a swipe', async ({app}) => {
    await app.openTab('Library');
    await app.swipeItemLeft(app.getItems('library-row'));
    await app.getDialogButton('Delete').click();
    await expect(app.getText('No downloaded subtitles yet.')).toBeVisible();
  });

  test('says so when it is missing from storage', async ({app, page}) => {
    const session = await page.context().newCDPSession(page);
    await session.send('IndexedDB.clearObjectStore', {
      securityOrigin: new URL(page.url()).origin,
      databaseName: 'cuelight-files',
      objectStoreName: 'files',
    });
    await app.openApp();
    await app.openTab('Library');
    await app.getItems('library-row').click();
    await expect(app.getText('no longer on the device')).toBeVisible();
  });

  test('stays in History when the searches are cleared', async ({app}) => {
    await app.openTab('History');
    await app.pressButton('Clear');
    await app.pressButton('Clear searches');
    await expect(app.getText('No searches yet.')).toBeVisible();
    await app.selectSegment('Downloads');
    await expect(app.getItems('history-row')).toHaveText([
      /The MatrixEnglish · General 1/,
    ]);
  });
});

test.describe('a file with a translation', () => {
  test.beforeEach(async ({app}) => {
    await downloadMatrixRelease(app);
    await app.startTranslation('French');
    await app.getText('Machine translation').waitFor();
    await app.openTab('Library');
  });

  test('is listed after its newer translation', async ({app}) => {
    await expect(app.getItems('library-row')).toHaveText([/French/, /English/]);
  });

  test('shares the translation as .<lang>.<ext>', async ({app, page}) => {
    await app.pressButton(/French · SRT/);
    const download = page.waitForEvent('download');
    await app.pressButton('Share / Open with');
    expect((await download).suggestedFilename()).toBe(
      'The.Matrix.1999.1080p.BluRay.x264-SPARKS.fr.srt',
    );
  });

  for (const [choice, expectedRows] of [
    ['Keep translations', [/French/]],
    ['Delete all', []],
  ]) {
    test(`is deleted with "${choice}"`, async ({app}) => {
      await app.pressButton(/English · SRT/);
      await app.pressButton('Delete');
      await app.pressButton(choice);
      await app.page.getByRole('heading', {name: 'Library'}).waitFor();
      await expect(app.getItems('library-row')).toHaveText(expectedRows);
    });
  }
});
