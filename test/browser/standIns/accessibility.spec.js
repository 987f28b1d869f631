import {findSeriousViolations} from '../fixtures';
import {expect, test} from './fixtures';
import {openScreenState, SCREEN_STATES} from './screenStates';

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`axe finds no serious violation: ${name}`, async ({app, page}) => {
    await openScreenState(app, state);
    // Polling skips the frames in which a toast is still fading in.
    await expect.poll(() => findSeriousViolations(page)).toEqual([]);
    await expect(app.getText(state.text).first()).toBeVisible();
  });
}
