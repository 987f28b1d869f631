import {expect, test} from 'vitest';
import {createConnectedServices} from '../../connectors/createConnectedServices';
import {connectAddon, respondWithJson} from './connectAddon';

const createServices = addresses =>
  createConnectedServices({getAddress: id => addresses[id]});

test('sends the requests of a source to its own address', async () => {
  const general = await connectAddon();
  const hebrew = await connectAddon();
  const {subtitleSources} = createServices({
    general1: general.address,
    hebrew: hebrew.address,
  });
  await subtitleSources.hebrew.search('tt0903747', 1, 1, []);

  expect(hebrew.requests).toHaveLength(1);
  expect(general.requests).toHaveLength(0);
});

test.each([
  ['titles', {manifest: {resources: ['catalog']}}],
  ['general2', {manifest: {resources: ['subtitles'], catalogs: []}}],
  [
    'models',
    {
      routes: {
        '/manifest.json': respondWithJson({}),
        '/models.json': respondWithJson({pairs: ['en-fr']}),
      },
    },
  ],
])(
  'verifies a server that offers only what "%s" needs',
  async (id, serverOptions) => {
    const {address} = await connectAddon(serverOptions);

    expect(
      await createServices({}).verifyConnection(id, address),
    ).toMatchObject({address});
  },
);
