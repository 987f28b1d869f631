import {once} from 'node:events';
import {createServer} from 'node:http';
import sdk from 'stremio-addon-sdk';

const SEARCH_EXTRAS = [{name: 'search', isRequired: true}, {name: 'skip'}];

const DEFAULT_MANIFEST = {
  id: 'test.cuelight.addon',
  name: 'Test add-on',
  version: '1.0.0',
  types: ['movie', 'series'],
  resources: ['catalog', 'meta', 'subtitles'],
  catalogs: [
    {type: 'movie', id: 'top', extra: SEARCH_EXTRAS},
    {type: 'series', id: 'top', extra: SEARCH_EXTRAS},
  ],
};

const getFilePath = ({fileName = 'subtitle'}, index) =>
  `/files/${index}/${encodeURIComponent(fileName)}`;

function createHandlers({titles, subtitles, pageSize}, address) {
  return {
    async catalog({type, extra: {search = '', skip = 0}}) {
      const matches = titles.filter(
        meta =>
          meta.type === type &&
          meta.name.toLowerCase().includes(search.toLowerCase()),
      );
      const page = matches.slice(Number(skip), Number(skip) + pageSize);
      // Only the complete meta object has these fields.
      return {
        metas: page.map(meta => ({
          ...meta,
          imdb_id: undefined,
          videos: undefined,
        })),
      };
    },

    async meta({type, id}) {
      const meta = titles.find(
        title => title.type === type && [title.id, title.imdb_id].includes(id),
      );
      return {meta: meta ?? null};
    },

    async subtitles({id}) {
      const entries = subtitles.map((subtitle, index) => ({
        id: String(index),
        url: address + getFilePath(subtitle, index),
        ...subtitle,
        content: undefined,
      }));
      return {subtitles: entries.filter(({videoId = id}) => videoId === id)};
    },
  };
}

function createRouter(manifest, handlers) {
  const builder = new sdk.addonBuilder(manifest);
  for (const resource of manifest.resources) {
    const name = resource.name ?? resource;
    builder.defineResourceHandler(name, handlers[name]);
  }
  return sdk.getRouter(builder.getInterface());
}

/**
 * Serves an add-on through stremio-addon-sdk's router on a free loopback port.
 *
 * @param options.titles Meta objects: `{id, type: 'movie' | 'series', name, releaseInfo, videos}`.
 * @param options.subtitles Entries such as `{lang, fileName, content}`. `content`
 *   (string or bytes) is served at the entry's `url`. An entry with a `videoId`
 *   (`tt0386676:2:3`) is listed for that video only, the others for every video.
 * @param options.manifest Fields that replace those of the default manifest.
 * @param options.pageSize Maximum number of titles in one catalog response.
 * @param options.routes Node request handlers by URL. They take precedence over the router.
 * @returns `address`, the requested URLs as `requests`, and `close`.
 */
export async function startAddonServer({
  titles = [],
  subtitles = [],
  manifest = {},
  pageSize = 100,
  routes = {},
} = {}) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = `http://127.0.0.1:${server.address().port}`;
  const requests = [];
  const router = createRouter(
    {...DEFAULT_MANIFEST, ...manifest},
    createHandlers({titles, subtitles, pageSize}, address),
  );

  function serveFile(request, response) {
    const file = subtitles.find(
      (subtitle, index) => getFilePath(subtitle, index) === request.url,
    );
    response.statusCode = file ? 200 : 404;
    response.end(file?.content);
  }

  server.on('request', (request, response) => {
    requests.push(request.url);
    response.setHeader('Access-Control-Allow-Origin', '*');
    const handleRequest = routes[request.url] ?? router;
    handleRequest(request, response, () => serveFile(request, response));
  });

  function close() {
    return new Promise(resolve => {
      server.close(() => resolve());
      server.closeAllConnections();
    });
  }

  return {address, requests, close};
}
