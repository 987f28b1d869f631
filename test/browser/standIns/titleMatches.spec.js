import {expect, expectEveryRow, test} from './fixtures';

const QUERIES = {
  amelie: 'Amélie 2001',
  spiderman: 'Spider-Man 2002',
  '  WALL   e ': 'WALL·E 2008',
  'dune 1984': 'Dune 1984',
  'Dune (2021)': 'Dune 2021',
  'Blade Runner 2049': 'Blade Runner 2049 2017',
  1917: '1917 2019',
  2012: '2012 2009',
  'fargo s2e3': 'Fargo 2014',
  'fargo 2x03': 'Fargo 2014',
  'The.Office.US.S04E01.720p.WEB-DL-NTb.mkv': 'The Office 2005',
  tt0133093: 'The Matrix 1999',
  'https://www.imdb.com/title/tt0133093/?ref_=fn': 'The Matrix 1999',
  intersteller: 'Interstellar 2014',
  פָאוּדָה: 'פאודה 2015',
  وجده: 'وجدة 2012',
  СТАЛКЕР: 'Сталкер 1979',
  千と千尋: '千と千尋の神隠し 2001',
};

const getMatches = app => app.getItems('title-match');
const getWheel = (page, name) => page.getByRole('combobox', {name});

for (const [query, expectedLabel] of Object.entries(QUERIES)) {
  test(`"${query}" ranks ${expectedLabel} first`, async ({app}) => {
    await app.searchTitle(query);
    await expect(getMatches(app).first()).toHaveAccessibleName(
      new RegExp(`^${expectedLabel}`),
    );
  });
}

for (const [query, expectedHint] of [
  [' a ', 'Type at least 2 characters'],
  ['a'.repeat(101), 'up to 100 characters'],
]) {
  test(`an invalid query shows "${expectedHint}"`, async ({app}) => {
    await app.searchTitle(query);
    await expect(app.getText(expectedHint)).toBeVisible();
    await expect(app.getButton('Back')).toBeHidden();
  });
}

test('a slow search shows the skeleton', async ({app, page}) => {
  await app.setScenario({titleDelayMs: 7000});
  await app.searchTitle('dune');
  await expect(page.getByLabel('Loading titles')).toBeVisible();
});

test('an empty response shows "No titles found"', async ({app}) => {
  await app.setScenario({titleSearch: 'empty'});
  await app.searchTitle('dune');
  await expect(app.getText('No titles found')).toBeVisible();
});

test('a filter without matches offers the other kind', async ({app}) => {
  await app.selectSegment('Movie');
  await app.searchTitle('shogun');
  await app.pressButton('2 TV shows match');
  await expect(getMatches(app)).toHaveCount(2);
});

test('Retry repeats a failed search', async ({app}) => {
  await app.setScenario({titleSearch: 'fail'});
  await app.searchTitle('dune');
  await app.getButton('Retry').waitFor();
  await app.setScenario({titleSearch: 'normal'});
  await app.pressButton('Retry');
  await expect(getMatches(app)).toHaveCount(7);
});

test('a search that lost its connection resumes when it returns', async ({
  app,
}) => {
  await app.setScenario({titleSearch: 'fail'});
  await app.searchTitle('dune');
  await app.getButton('Retry').waitFor();
  await app.setScenario({network: 'offline'});
  await expect(app.getText('Waiting for a connection')).toBeVisible();

  await app.setScenario({network: 'online', titleSearch: 'normal'});
  await expect(getMatches(app)).toHaveCount(7);
});

test('the toggle shows counts and filters without a request', async ({app}) => {
  await app.searchTitle('dune');
  await expect(getMatches(app)).toHaveCount(7);
  await app.setScenario({titleSearch: 'fail'});
  await app.selectSegment('TV 3');
  await expect(getMatches(app)).toHaveText([/TV show/, /TV show/, /TV show/]);
});

test('exact matches are grouped above the rest', async ({app}) => {
  await app.searchTitle('dune');
  const getTop = async locator => (await locator.boundingBox()).y;
  const headingTop = await getTop(app.getText('More matches'));

  expect(await getTop(app.getButton(/^Dune 2000/))).toBeLessThan(headingTop);
  expect(await getTop(app.getButton(/Part Two/))).toBeGreaterThan(headingTop);
});

test('a title picked before ranks above its namesakes', async ({app}) => {
  await app.pickFirstMatch('dune 1984');
  await app.openTab('Search');
  await app.searchTitle('dune');
  await expect(getMatches(app).first()).toContainText('1984');
});

test('going back restores the query, toggle and scroll position', async ({
  app,
  page,
}) => {
  await app.searchTitle('the');
  await getMatches(app).first().waitFor();
  await app.selectSegment('Movie');
  const hasText = await getMatches(app).nth(9).textContent();
  const card = getMatches(app).filter({hasText});
  await card.evaluate(element => element.scrollIntoView({block: 'center'}));
  await app.waitForPaint();
  const position = await card.boundingBox();
  await card.click();
  await app.pressButton('Back');

  await expect(app.getTitleField()).toHaveValue('the');
  await expect(page.getByRole('radio', {name: 'Movie'})).toBeChecked();
  expect(await card.boundingBox()).toEqual(position);
});

test('a card shows the last episode and the saved files', async ({app}) => {
  await app.openEpisode('breaking bad s2e3');
  await app.downloadResult('SPARKS');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(getMatches(app).first()).toContainText(
    'Left off at S02E03 · 1 in Library',
  );
});

test('a pasted file name marks the rows of its release group', async ({
  app,
}) => {
  await app.openEpisode('The.Office.US.S04E01.720p.WEB-DL-NTb.mkv');
  await expect(app.getButton(/Matches your video/)).toHaveText([
    /S04E01.*-NTb/,
  ]);
});

test('typing and picking make one completed history entry', async ({app}) => {
  await app.searchTitle('dune');
  await getMatches(app).first().waitFor();
  await app.getTitleField().press('End');
  await app.getTitleField().pressSequentially(' 1984', {delay: 450});
  await app.pressButton(/^Dune 1984/);
  await app.openTab('History');
  await expect(app.getItems('history-row')).toHaveText([
    /^dune 1984Dune · 1984/,
  ]);
});

test('a match can be picked with the keyboard', async ({app, page}) => {
  await app.searchTitle('the matrix');
  await page.getByRole('radio', {name: 'TV 0'}).focus();
  await getMatches(app).first().waitFor();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expectEveryRow(app, 'The.Matrix.1999');
});

test.describe('the episode sheet', () => {
  test('defaults to S1E1', async ({app}) => {
    await app.openEpisode('breaking bad');
    await expectEveryRow(app, 'S1E1');
  });

  test('is preset by the query', async ({app, page}) => {
    await app.pickFirstMatch('breaking bad 2x03');
    await expect(getWheel(page, 'Season')).toHaveValue('2');
    await expect(getWheel(page, 'Episode')).toHaveValue('3');
  });

  test('is bounded by the known seasons', async ({app, page}) => {
    await app.pickFirstMatch('breaking bad');
    await expect(getWheel(page, 'Season').getByRole('option')).toHaveCount(5);
    await expect(getWheel(page, 'Episode').getByRole('option')).toHaveCount(7);
  });

  test('keeps the episode within a shorter season', async ({app, page}) => {
    await app.pickFirstMatch('breaking bad s2e13');
    await app.getText('5 seasons').waitFor();
    await app.selectOption('Season', '1');
    await expect(getWheel(page, 'Episode')).toHaveValue('7');
  });

  for (const seasons of ['slow', 'unknown']) {
    test(`is usable when the seasons are ${seasons}`, async ({app}) => {
      await app.setScenario({seasons});
      await app.pickFirstMatch('breaking bad');
      await app.selectOption('Season', '3');
      await app.pressButton('Find subtitles');
      await expectEveryRow(app, 'S3E1');
    });
  }

  test('continues a recent show in one tap', async ({app}) => {
    await app.openEpisode('breaking bad s3e4');
    await app.openTab('Search');
    await app.pickFirstMatch('breaking bad');
    await app.pressButton('Continue at S03E04');
    await expectEveryRow(app, 'S3E4');
  });
});
