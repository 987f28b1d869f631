import {expect, test} from './fixtures';
import {downloadMatrixRelease} from '../steps';

test.beforeEach(({app}) => downloadMatrixRelease(app));

test.describe('a model download', () => {
  test.beforeEach(({app}) => app.openTranslate('French'));

  test('asks first on a metered network', async ({app}) => {
    await app.setScenario({network: 'metered'});
    await app.pressButton('Download model');
    await expect(app.getText('Not downloaded')).toBeVisible();
    await app.pressButton('Download anyway');
    await expect(app.getText('Ready')).toBeVisible();
  });

  test('is refused when free space is low', async ({app}) => {
    await app.setScenario({storage: 'low'});
    await app.pressButton('Download model');
    await expect(app.getText('Not enough free space')).toBeVisible();
  });

  test('can be retried after an interruption', async ({app}) => {
    await app.setScenario({modelDownload: 'interrupt'});
    await app.pressButton('Download model');
    await expect(app.getText('Failed')).toBeVisible();
    await app.setScenario({modelDownload: 'normal'});
    await app.pressButton('Retry');
    await expect(app.getText('Ready')).toBeVisible();
  });

  test('can be cancelled', async ({app}) => {
    await app.setScenario({modelStepMs: 60_000});
    await app.pressButton('Download model');
    await app.pressButton('Cancel download');
    await expect(app.getText('Not downloaded')).toBeVisible();
  });
});

test('the target picker omits the source language and unsupported ones', async ({
  app,
  page,
}) => {
  await app.pressButton('Translate');
  await expect(page.getByRole('option', {name: 'Hebrew'})).toHaveCount(1);
  await expect(page.getByRole('option', {name: /English|Avestan/})).toHaveCount(
    0,
  );
});

test('a pair without a direct model translates through English', async ({
  app,
}) => {
  await app.pressButton('Back');
  await app.longPressItem(app.getChip('French'));
  await app.downloadResult('LOST');
  await app.startTranslation('German');
  await expect(app.getText('[de] [en]').first()).toBeVisible();
});

test('a job finishes after its screen is closed', async ({app}) => {
  await app.setScenario({translationDelayMs: 500});
  await app.startTranslation('French');
  await app.openTab('Search');
  await app.openTab('Library');
  await expect(app.getButton(/French · SRT/)).toBeVisible();
});

test.describe('with a running job', () => {
  test.beforeEach(async ({app}) => {
    await app.setScenario({translationDelayMs: 600_000});
    await app.startTranslation('French');
    await app.getText('0 / 8 cues').waitFor();
  });

  test('a second job is shown as queued', async ({app}) => {
    await app.pressButton('Back');
    await app.startTranslation('German');
    await expect(app.getText('Queued')).toBeVisible();
  });

  test('a restart fails the job and offers Retry', async ({app}) => {
    await app.openApp();
    await app.openTab('Library');
    await expect(
      app.getText('closed before the translation finished'),
    ).toBeVisible();
    await app.pressButton('Retry');
    await expect(app.getButton(/French · SRT/)).toBeVisible();
  });
});
