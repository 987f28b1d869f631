import {NO_DELAYS} from '../../support/noDelays';
import {test as base, expect} from '../fixtures';

export {expect};

export const test = base.extend({
  async app({app}, provideFixture) {
    await app.setScenario(NO_DELAYS);
    await provideFixture(app);
  },
});

/** Waits until there are result rows and every one contains `text`. */
export async function expectEveryRow(app, text) {
  const rows = app.getItems('subtitle-row');
  await expect(rows.filter({hasText: text}).first()).toBeVisible();
  await expect(rows.filter({hasNotText: text})).toHaveCount(0);
}
