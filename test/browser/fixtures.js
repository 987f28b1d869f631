import {test as base, expect} from '@playwright/test';
import axe from 'axe-core';
import {AppDriver} from '../../dev/automation/AppDriver';

export {expect};

/** Provides the opened `app`. A console warning or an uncaught error fails the test. */
export const test = base.extend({
  expectedConsoleMessage: [undefined, {option: true}],

  async app({page, expectedConsoleMessage}, provideFixture) {
    const messages = [];
    page.on('pageerror', error => messages.push(String(error)));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        messages.push(message.text());
      }
    });
    const app = new AppDriver(page);
    await app.openApp();
    await provideFixture(app);
    expect(
      messages.filter(text => !expectedConsoleMessage?.test(text)),
    ).toEqual([]);
  },
});

export async function findSeriousViolations(page) {
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({effect}) => effect.getTiming().iterations !== Infinity)
        .map(animation => animation.finished),
    ),
  );
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate('axe.run()');
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}
