import {startAddonServer} from '../../support/addonServer';
import {test as base, expect} from '../fixtures';

export {expect};

export const DUNE = {
  id: 'tt1160419',
  type: 'movie',
  name: 'Dune',
  releaseInfo: '2021',
};

export const ENGLISH_SUBTITLE = {
  lang: 'eng',
  fileName: 'Dune.2021.WEB-NTb.srt',
  content: '1\n00:00:01,000 --> 00:00:03,000\nThe wind is rising.\n',
};

export const test = base.extend({
  /** Starts an add-on server and saves its address under each of `connectionNames`. */
  async connectAddon({app}, provideFixture) {
    const servers = [];
    await provideFixture(async (connectionNames, options) => {
      const server = await startAddonServer({titles: [DUNE], ...options});
      servers.push(server);
      for (const name of connectionNames) {
        await app.saveConnection(name, `${server.address}/manifest.json`);
        await app
          .getButton(
            `${name}, Connected to 127.0.0.1:${new URL(server.address).port}`,
          )
          .waitFor();
        await app.pressButton('Back');
      }
      await app.openTab('Search');
      return server;
    });
    await Promise.all(servers.map(server => server.close()));
  },
});

/** Returns a request handler that holds every response until `sendJson` is called. */
export function createDeferredRoute() {
  const responses = [];
  return {
    handleRequest: (_request, response) => responses.push(response),
    waitForRequest: () =>
      expect.poll(() => responses.length).toBeGreaterThan(0),
    async sendJson(body) {
      await this.waitForRequest();
      responses
        .splice(0)
        .forEach(response => response.end(JSON.stringify(body)));
    },
  };
}
