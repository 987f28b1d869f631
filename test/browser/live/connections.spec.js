import {findSeriousViolations} from '../fixtures';
import {DUNE, ENGLISH_SUBTITLE, expect, test} from './fixtures';

test.use({expectedConsoleMessage: /status of 404/});

test('Search leads to Connections until an address is saved', async ({
  app,
  page,
}) => {
  await expect(app.getTitleField()).not.toBeEditable();
  expect(await findSeriousViolations(page)).toEqual([]);
  await app.pressButton('Set up connections');
  await expect(app.getText('Not connected')).toHaveCount(5);
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('an address without a manifest is refused with the cause', async ({
  app,
  page,
  connectAddon,
}) => {
  const {address} = await connectAddon([]);
  await app.saveConnection('General 1', `${address}/missing/path`);

  await expect(app.getText('There’s no add-on at that address.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue(
    `${address}/missing/path`,
  );
  expect(await findSeriousViolations(page)).toEqual([]);
});

test('an address that never responds is refused as unreachable', async ({
  app,
  connectAddon,
}) => {
  const {address} = await connectAddon([], {
    routes: {'/manifest.json': () => {}},
  });
  await app.saveConnection('General 1', address);
  await expect(app.getText('Couldn’t reach that address.')).toBeVisible();
});

test('Disconnect blocks search again', async ({app, connectAddon}) => {
  await connectAddon(['Title search', 'General 1']);
  await app.openTab('Settings');
  await app.pressButton(/^Connections, 2 of 5/);
  await app.pressButton(/^Title search/);
  await app.pressButton('Disconnect');
  await app.openTab('Search');
  await expect(app.getText('Connect your sources')).toBeVisible();
});

test('Translate leads to Connections until a model address is saved', async ({
  app,
  connectAddon,
}) => {
  await connectAddon(['Title search', 'General 1'], {
    subtitles: [ENGLISH_SUBTITLE],
  });
  await app.pickFirstMatch('dune');
  await app.downloadResult('NTb');
  await app.openTranslate('French');
  await app.pressButton('Set up connections');
  await expect(
    app.getButton('Translation models, Not connected'),
  ).toBeVisible();
});

test('the Hebrew source is not called while it is off', async ({
  app,
  connectAddon,
}) => {
  await connectAddon(['Title search', 'General 1'], {
    subtitles: [ENGLISH_SUBTITLE],
  });
  const hebrewServer = await connectAddon(['Hebrew source']);
  await app.pickFirstMatch('dune');
  await app.downloadResult('NTb');
  expect(hebrewServer.requests).toEqual(['/manifest.json']);
});

test('a broken poster leaves the generated one', async ({
  app,
  connectAddon,
}) => {
  const title = {...DUNE};
  const server = await connectAddon(['Title search', 'General 1'], {
    titles: [title],
  });
  title.poster = `${server.address}/missing.jpg`;
  await app.searchTitle('dune');

  await expect.poll(() => server.requests).toContain('/missing.jpg');
  await expect(
    app.getItems('title-match').getByText('Du', {exact: true}),
  ).toBeVisible();
});

test('a run contacts only entered hosts and hosts that their responses name', async ({
  app,
  context,
  baseURL,
  connectAddon,
}) => {
  const origins = new Set();
  context.on('request', request => origins.add(new URL(request.url()).origin));
  await app.openApp();
  const fileServer = await connectAddon([], {
    routes: {
      '/1.srt': (_request, response) => response.end(ENGLISH_SUBTITLE.content),
    },
  });
  const addon = await connectAddon(['Title search', 'General 1'], {
    subtitles: [{...ENGLISH_SUBTITLE, url: `${fileServer.address}/1.srt`}],
  });
  await app.pickFirstMatch('dune');
  await app.downloadResult('NTb');
  await app.openTranslate('French');
  await app.openTab('Library');
  await app.openTab('History');

  expect(origins).toEqual(
    new Set([baseURL, addon.address, fileServer.address]),
  );
});
