import {ENGLISH_SUBTITLE, expect, test} from './fixtures';

const SUBTITLE = {
  ...ENGLISH_SUBTITLE,
  content: '1\n00:00:01,000 --> 00:00:03,000\nThe doctor wants a red car.\n',
};

// `npm run test:model` selects this tag, and `npm test` excludes it.
test.describe('with the model at CUELIGHT_MODELS_URL', {tag: '@model'}, () => {
  const modelsAddress = process.env.CUELIGHT_MODELS_URL;
  let addon;
  let origins;

  test.beforeEach(async ({app, context, connectAddon}) => {
    origins = new Set();
    context.on('request', request =>
      origins.add(new URL(request.url()).origin),
    );
    addon = await connectAddon(['Title search', 'General 1'], {
      subtitles: [SUBTITLE],
    });
    await app.pickFirstMatch('dune');
    await app.downloadResult('NTb');
    await app.openTranslate('French');
    await app.pressButton('Download model');
    await app.getButton('Start').waitFor();
  });

  test('a file is translated offline', async ({app, context}) => {
    await context.setOffline(true);
    await app.pressButton('Start');
    await expect(app.getItems('preview-cue')).toHaveText(
      /^00:00:01,000 → 00:00:03,000.+ veut une voiture rouge\.$/,
    );
  });

  test('a whole run contacts only the entered hosts', async ({
    app,
    baseURL,
  }) => {
    await app.pressButton('Start');
    await app.getText('Machine translation').waitFor();
    expect(origins).toEqual(
      new Set([baseURL, addon.address, new URL(modelsAddress).origin]),
    );
  });
});
