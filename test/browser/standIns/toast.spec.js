import {expect, test} from './fixtures';

const FRAME_MS = 16;
const ENTRANCE_FRAME_COUNT = 30;

/** Runs in the page. */
function isCentreCovered(element) {
  const {x, y, width, height} = element.getBoundingClientRect();
  return !element.contains(
    element.ownerDocument.elementFromPoint(x + width / 2, y + height / 2),
  );
}

test('an entering toast never covers the tab bar', async ({app, page}) => {
  await app.pickFirstMatch('the matrix');
  await app.openTab('Search');
  await page.clock.install();
  await app.getButton(/^The Matrix/).hover();
  await page.clock.pauseAt(Date.now() + 60_000);

  // A long press removes the recent title and shows a toast with Undo.
  await page.mouse.down();
  while (!(await app.getButton('Undo').isVisible())) {
    await page.clock.runFor(FRAME_MS);
  }

  const tab = page.getByRole('tab', {name: 'Library'});
  for (let frame = 0; frame < ENTRANCE_FRAME_COUNT; frame++) {
    await page.clock.runFor(FRAME_MS);
    expect(await tab.evaluate(isCentreCovered), `frame ${frame}`).toBe(false);
  }
});
