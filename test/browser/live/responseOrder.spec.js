import {selectOnlyLanguage} from '../steps';
import {
  createDeferredRoute,
  DUNE,
  ENGLISH_SUBTITLE,
  expect,
  test,
} from './fixtures';

const SUBTITLES_PATH = `/subtitles/movie/${DUNE.id}.json`;

function createEntries(server, languages) {
  return {
    subtitles: languages.map((lang, index) => ({
      id: String(index),
      lang,
      url: `${server.address}/Dune.${lang}-${index}.srt`,
    })),
  };
}

test.describe('while editing a title query', () => {
  let slowSearch;
  let server;

  test.beforeEach(async ({app, connectAddon}) => {
    slowSearch = createDeferredRoute();
    server = await connectAddon(['Title search', 'General 1'], {
      titles: [DUNE, {id: 'tt0078748', type: 'movie', name: 'Alien'}],
      routes: {'/catalog/movie/top/search=heat.json': slowSearch.handleRequest},
    });
    await app.searchTitle('dune');
    await app.getItems('title-match').waitFor();
  });

  test('earlier matches stay until the response arrives', async ({app}) => {
    await app.getTitleField().fill('heat');
    await slowSearch.waitForRequest();
    await expect(app.getItems('title-match')).toHaveText([/Dune/]);
  });

  test('a late response does not replace a newer one', async ({app}) => {
    await app.getTitleField().fill('heat');
    await slowSearch.waitForRequest();
    await app.getTitleField().fill('alien');
    await app.getButton(/^Alien/).waitFor();
    await slowSearch.sendJson({
      metas: [{id: 'tt0113277', type: 'movie', name: 'Heat'}],
    });
    await app.waitForPaint();
    await expect(app.getItems('title-match')).toHaveText([/Alien/]);
  });

  test('keystrokes less than 400 ms apart make one request', async ({
    app,
    page,
  }) => {
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);
    for (const text of ['al', 'ali', 'alien']) {
      await app.getTitleField().fill(text);
      await page.clock.runFor(399);
    }
    await page.clock.resume();
    await app.getButton(/^Alien/).waitFor();
    expect(server.requests.filter(url => /search=ali?\b/.test(url))).toEqual(
      [],
    );
  });
});

test.describe('with a source that responds late', () => {
  let lateSource;
  let lateServer;

  test.beforeEach(async ({app, connectAddon}) => {
    lateSource = createDeferredRoute();
    lateServer = await connectAddon(['General 1'], {
      routes: {[SUBTITLES_PATH]: lateSource.handleRequest},
    });
    await connectAddon(['Title search', 'General 2'], {
      subtitles: [
        ENGLISH_SUBTITLE,
        {lang: 'por', fileName: 'Dune.2021-PT.srt'},
      ],
    });
    await app.pickFirstMatch('dune');
    await app.getChip('Portuguese').waitFor();
  });

  test('existing chips do not move', async ({app}) => {
    const position = await app.getChip('Portuguese').boundingBox();
    await lateSource.sendJson(
      createEntries(lateServer, ['ara', 'ara', ...Array(120).fill('eng')]),
    );
    await expect(app.getChip('English')).toHaveText('English121');
    expect(await app.getChip('Portuguese').boundingBox()).toEqual(position);
  });

  test('every spelling of a language shares one chip', async ({app}) => {
    await lateSource.sendJson(
      createEntries(lateServer, ['heb', 'he', 'iw', 'Hebrew']),
    );
    await expect(app.getChip('Hebrew')).toHaveText('Hebrew4');
  });

  test('a language change filters at once and requeries in place', async ({
    app,
  }) => {
    await lateSource.sendJson(createEntries(lateServer, ['fre']));
    await app.longPressItem(app.getChip('French'));
    await lateSource.waitForRequest();
    await expect(app.getItems('subtitle-row')).toHaveText([/French/]);

    await lateSource.sendJson(createEntries(lateServer, ['fre', 'fre']));
    await expect(app.getItems('subtitle-row')).toHaveText([/French/, /French/]);
  });

  test('an empty variant offers its sibling', async ({app}) => {
    await selectOnlyLanguage(app, 'brazil');
    await app.waitForPaint();
    await lateSource.sendJson({subtitles: []});
    await app.pressButton('Show Portuguese instead');
    await expect(app.getItems('subtitle-row')).toHaveText([/Portuguese/]);
  });
});
