import sharp from 'sharp';
import type {AppDriver} from './AppDriver';
import {runBrowserBuild} from './runBrowserBuild';

const OUTPUT_PATH = 'docs/screenshots.png';
const GAP = 16;

/** Long enough for a toast to disappear. */
const SETTLE_MS = 3000;

async function captureMainPath(app: AppDriver): Promise<Buffer[]> {
  const screenshots: Buffer[] = [];
  async function captureScreen() {
    await app.page.waitForTimeout(SETTLE_MS);
    const style = '[aria-label="Dev panel"] {display: none !important}';
    screenshots.push(await app.page.screenshot({style}));
  }

  await app.searchTitle('dune');
  await captureScreen();
  await app.pressButton('Back');
  await app.openEpisode('Breaking.Bad.S02E05.720p.WEB-DL-NTb.mkv');
  await captureScreen();
  await app.downloadResult('FraMeSToR');
  await app.setScenario({translationDelayMs: 6});
  await app.startTranslation('Hebrew');
  await captureScreen();
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.longPressItem(app.getChip('Hebrew'));
  await app.downloadResult('ROVERS');
  await captureScreen();
  return screenshots;
}

runBrowserBuild({mode: 'standIns'}, async app => {
  await sharp(await captureMainPath(app), {
    join: {across: 4, shim: GAP, background: '#2A2A33'},
  }).toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH}`);
});
