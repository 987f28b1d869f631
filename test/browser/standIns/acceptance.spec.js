import {readFile} from 'node:fs/promises';
import {expect, expectEveryRow, test} from './fixtures';
import {downloadMatrixRelease} from '../steps';

async function readSharedTimings(app) {
  const download = app.page.waitForEvent('download');
  await app.pressButton('Share / Open with');
  const text = await readFile(await (await download).path(), 'utf8');
  return text.match(/^.* --> .*$/gm);
}

/** Runs in the page. Returns horizontal positions of a line and of its end characters. */
function measureLine(line) {
  const textNode = line.lastElementChild.firstChild;
  function measureCharacter(index) {
    const range = document.createRange();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + 1);
    return range.getBoundingClientRect();
  }
  return {
    lineRight: line.getBoundingClientRect().right,
    textLeft: line.lastElementChild.getBoundingClientRect().left,
    firstCharacterRight: measureCharacter(0).right,
    lastCharacterLeft: measureCharacter(textNode.length - 1).left,
  };
}

test('Empty start', async ({app}) => {
  await expect(app.getText('Search a movie or show to begin.')).toBeVisible();
  await app.openTab('Library');
  await expect(app.getText('No downloaded subtitles yet.')).toBeVisible();
  await app.openTab('History');
  await expect(app.getText('No searches yet.')).toBeVisible();
  await app.selectSegment('Downloads');
  await expect(app.getText('No downloads yet.')).toBeVisible();
});

test('Movie search', async ({app}) => {
  await app.pickFirstMatch('The Matrix');
  await expectEveryRow(app, /The\.Matrix.*General [12]/);
});

test('Episode selection', async ({app}) => {
  await app.pickFirstMatch('Breaking Bad');
  await app.selectOption('Season', '2');
  await app.selectOption('Episode', '3');
  await app.pressButton('Find subtitles');
  await expectEveryRow(app, 'S2E3');

  await app.pressButton('Increase episode');
  await expectEveryRow(app, 'S2E4');
});

test('Next episode', async ({app}) => {
  await app.openEpisode('Breaking Bad s1e5');
  await app.openTab('Search');
  await expect(app.getText('2008 · S01E05')).toBeVisible();

  await app.pressButton(/^Next episode/);
  await expectEveryRow(app, 'S1E6');
  await app.pressButton('Back');
  await expect(app.getText('2008 · S01E06')).toBeVisible();
});

test('Language filter', async ({app}) => {
  await app.pickFirstMatch('The Matrix');
  await app.getChip('French').click();
  await app.getChip('English').click();

  await expect(app.getItems('subtitle-row')).toHaveCount(3);
  await expectEveryRow(app, 'French');
});

test('Optional source', async ({app}) => {
  const rows = app.getItems('subtitle-row');
  await app.pickFirstMatch('The Matrix');
  await app.longPressItem(app.getChip('Hebrew'));
  await expect(rows).toHaveCount(2);
  await expectEveryRow(app, /General [12]/);

  await app.openTab('Search');
  await app.toggleSource('Hebrew source');
  await app.openTab('Search');
  await app.pickFirstMatch('The Matrix');
  await expect(rows.filter({hasText: 'Hebrew source'})).toHaveCount(3);
});

test('Format support', async ({app}) => {
  await app.pickFirstMatch('The Matrix');
  for (const releaseGroup of ['SPARKS', 'FLUX', 'CtrlHD', 'SAiNTS']) {
    await app.downloadResult(releaseGroup);
    await app.pressButton('Back');
  }

  await app.openTab('Library');
  for (const format of ['SRT', 'VTT', 'ASS', 'SSA']) {
    await app.pressButton(new RegExp(`English · ${format}`));
    await expect(app.getItems('preview-cue').first()).toHaveText(
      /^00:00:01,000 → 00:00:03,750.The last ferry leaves at midnight\.$/,
    );
    await app.pressButton('Back');
  }
});

test('Offline translation', async ({app, context}) => {
  await downloadMatrixRelease(app);
  const sourceTimings = await readSharedTimings(app);
  await app.openTranslate('French');
  await app.pressButton('Download model');
  await expect(app.getText('Ready')).toBeVisible();

  await context.setOffline(true);
  await app.pressButton('Start');
  await expect(app.getText('Review names, slang and idioms')).toBeVisible();
  await expect(app.getItems('preview-cue').first()).toContainText('[fr]');
  expect(sourceTimings).toHaveLength(8);
  expect(await readSharedTimings(app)).toEqual(sourceTimings);
  await app.openTab('Library');
  await expect(app.getItems('library-row')).toHaveCount(2);
});

test('Cancel', async ({app, page}) => {
  await app.setScenario({translationDelayMs: 30});
  await downloadMatrixRelease(app, 'FraMeSToR');
  await app.startTranslation('French');
  await app.getText(/^[3-5]\d\d \/ 1,000 cues/).waitFor();

  await app.pressButton('Cancel');
  await expect(app.getText('Translation cancelled')).toBeVisible();
  await page.reload();
  await app.openTab('Library');
  await expect(app.getItems('library-row')).toHaveText([/English/]);
});

test('Source failure', async ({app}) => {
  await app.setScenario({general2: 'timeout'});
  await app.pickFirstMatch('The Matrix');
  await expectEveryRow(app, 'General 1');

  await expect(app.getText('General 2 · Source unavailable')).toBeVisible();
  await expectEveryRow(app, 'General 1');
});

test('Notification permission', async ({app, page}) => {
  await app.setScenario({
    notificationPermission: 'deny',
    translationDelayMs: 400,
  });
  await downloadMatrixRelease(app);
  await app.startTranslation('French');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(app.getText('Machine translation')).toBeVisible();
  await app.openTab('Settings');
  await expect(app.getText('Not allowed')).toBeVisible();
});

test('RTL preview', async ({app}) => {
  await app.pickFirstMatch('The Matrix');
  await app.longPressItem(app.getChip('Hebrew'));

  // ROVERS is UTF-8 in logical order; DiAMOND is pre-flipped Windows-1255.
  for (const releaseGroup of ['ROVERS', 'DiAMOND']) {
    await app.downloadResult(releaseGroup);
    const line = app.getItems('preview-line').nth(1);
    await expect(line).toHaveText(/- הבאת את המפה\?$/);

    const layout = await line.evaluate(measureLine);
    expect(layout.firstCharacterRight).toBeCloseTo(layout.lineRight, 0);
    expect(layout.lastCharacterLeft).toBeCloseTo(layout.textLeft, 0);
    await app.pressButton('Back');
  }
});
