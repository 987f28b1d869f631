import {expect, test} from 'vitest';
import {verifyAddonAddress} from '../../connectors/addon/verifyAddonAddress';
import {connectAddon, respondWithStatus, respondWithText} from './connectAddon';

test.each(['titles', 'subtitles'])('accepts an add-on for %s', async role => {
  const resources = ['catalog', {name: 'subtitles', types: ['movie']}];
  const {address} = await connectAddon({manifest: {resources}});

  expect(await verifyAddonAddress(`${address}/manifest.json`, role)).toEqual({
    address,
    host: new URL(address).host,
  });
});

const createCatalogManifest = fields => ({
  catalogs: [{type: 'movie', id: 'genres', ...fields}],
});

test.each([
  ['subtitles', {resources: ['catalog']}, 'subtitles_unsupported'],
  [
    'subtitles',
    {behaviorHints: {configurationRequired: true}},
    'configuration_required',
  ],
  ['titles', createCatalogManifest({}), 'title_search_unsupported'],
  [
    'titles',
    createCatalogManifest({
      extra: [{name: 'search'}, {name: 'genre', isRequired: true}],
    }),
    'title_search_unsupported',
  ],
  [
    'titles',
    createCatalogManifest({
      extraSupported: ['search', 'genre'],
      extraRequired: ['genre'],
    }),
    'title_search_unsupported',
  ],
])('rejects the %s manifest %j with %s', async (role, manifest, code) => {
  const {address} = await connectAddon({manifest});

  await expect(verifyAddonAddress(address, role)).rejects.toMatchObject({code});
});

test.each([
  ['a web page', 'invalid_manifest', respondWithText('<html></html>')],
  ['HTTP 404', 'invalid_manifest', respondWithStatus(404)],
  ['HTTP 401', 'access_denied', respondWithStatus(401)],
  ['HTTP 503', 'unreachable', respondWithStatus(503)],
  ['a closed connection', 'unreachable', request => request.destroy()],
])('reports %s as %s', async (_description, code, handleRequest) => {
  const {address} = await connectAddon({
    routes: {'/manifest.json': handleRequest},
  });

  await expect(verifyAddonAddress(address, 'titles')).rejects.toMatchObject({
    code,
  });
});
