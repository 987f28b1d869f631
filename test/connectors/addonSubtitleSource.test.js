import {once} from 'node:events';
import {describe, expect, test} from 'vitest';
import {AbortError} from '../../src/services/abort';
import {MAX_SUBTITLE_BYTES} from '../../src/types/subtitle';
import {
  connectAddon,
  respondWithJson,
  respondWithStatus,
  respondWithText,
} from './connectAddon';

describe('search', () => {
  const MOVIE_PATH = '/subtitles/movie/tt0133093.json';
  const searchMovie = (source, titleId = 'tt0133093') =>
    source.search(titleId, undefined, undefined, []);

  test('escapes the episode id', async () => {
    const {source, requests} = await connectAddon();
    await source.search('tt0386676', 2, 3, ['en']);

    expect(requests).toEqual(['/subtitles/series/tt0386676%3A2%3A3.json']);
  });

  test('labels a result with its source, file URL and episode', async () => {
    const url = 'https://files.example/1';
    const {source} = await connectAddon({subtitles: [{lang: 'eng', url}]});

    expect(await source.search('tt0386676', 0, 3, [])).toMatchObject([
      {sourceId: 'general1', sourceFileId: url, season: 0, episode: 3},
    ]);
  });

  test('gives distinct result ids to entries that share an id', async () => {
    const entry = {id: 7, lang: 'eng'};
    const {source} = await connectAddon({subtitles: [entry, entry]});
    const [first, second] = await searchMovie(source);

    expect(first.resultId).not.toBe(second.resultId);
  });

  test('resolves a TMDB id to its IMDb id once', async () => {
    const {source, requests} = await connectAddon({
      titles: [
        {
          id: 'tmdb:603',
          imdb_id: 'tt0133093',
          type: 'movie',
          name: 'The Matrix',
        },
      ],
    });
    await searchMovie(source, 'tmdb:603');
    await searchMovie(source, 'tmdb:603');

    expect(requests).toEqual([
      '/meta/movie/tmdb%3A603.json',
      MOVIE_PATH,
      MOVIE_PATH,
    ]);
  });

  test('skips entries without a permitted URL', async () => {
    const subtitles = [
      null,
      {lang: 'eng'},
      {lang: 'ger', url: 'file:///1.srt'},
      {lang: 'fre', url: 'https://files.example/1.srt'},
    ];
    const {source} = await connectAddon({
      routes: {[MOVIE_PATH]: respondWithJson({subtitles})},
    });

    expect(await searchMovie(source)).toMatchObject([{language: 'fr'}]);
  });

  test('rejects a response that is not JSON', async () => {
    const {source} = await connectAddon({
      routes: {[MOVIE_PATH]: respondWithText('<html>Maintenance</html>')},
    });

    await expect(searchMovie(source)).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

describe('download', () => {
  async function downloadFrom(handleRequest, signal) {
    const {source, address} = await connectAddon({
      routes: {'/secret-key': handleRequest},
    });
    return source.download(`${address}/secret-key`, signal);
  }

  const respondWithCue = (start, end, text) =>
    respondWithText(`1\n${start},000 --> ${end},000\n${text}\n`);

  test('returns the bytes of a listed file without decoding them', async () => {
    const content = Uint8Array.of(0xf9, 0xec, 0xe5, 0xed);
    const {source} = await connectAddon({subtitles: [{lang: 'heb', content}]});
    const [result] = await source.search('tt0386676', 1, 1, []);

    expect(await source.download(result.sourceFileId)).toEqual(content);
  });

  test.each([
    [429, 'quota_exceeded'],
    [404, 'unavailable'],
    [503, 'unavailable'],
  ])('reports HTTP %i as %s', async (statusCode, code) => {
    await expect(
      downloadFrom(respondWithStatus(statusCode)),
    ).rejects.toMatchObject({code});
  });

  test('keeps the URL out of a network error', async () => {
    const error = await downloadFrom(request => request.destroy()).catch(
      reason => reason,
    );

    expect(JSON.stringify({...error, message: error.message})).not.toMatch(
      /secret-key|127\.0\.0\.1/,
    );
  });

  test('rejects with AbortError when aborted during the request', async () => {
    const controller = new AbortController();

    await expect(
      downloadFrom(() => controller.abort(), controller.signal),
    ).rejects.toThrow(AbortError);
  });

  test('accepts a file of exactly MAX_SUBTITLE_BYTES', async () => {
    const bytes = await downloadFrom(
      respondWithText('a'.repeat(MAX_SUBTITLE_BYTES)),
    );

    expect(bytes.length).toBe(MAX_SUBTITLE_BYTES);
  });

  test.each([
    ['received', {}, MAX_SUBTITLE_BYTES + 1],
    ['declared', {'Content-Length': MAX_SUBTITLE_BYTES + 1}, 1],
  ])(
    'closes an unfinished response whose %s size exceeds the limit',
    async (_sizeKind, headers, sentBytes) => {
      let responseClosed;
      const download = downloadFrom((_request, response) => {
        responseClosed = once(response, 'close');
        response.writeHead(200, headers).write('a'.repeat(sentBytes));
      });

      await expect(download).rejects.toMatchObject({code: 'file_too_large'});
      await responseClosed;
    },
  );

  test.each([
    ['00:00:00', '04:00:00', 'Daily download limit reached', 'quota_exceeded'],
    ['00:00:10', '00:00:20', 'Quota exceeded', 'quota_exceeded'],
    ['00:00:10', '00:00:20', 'Invalid API key', 'unavailable'],
    ['00:00:10', '02:00:00', 'אירעה שגיאה', 'unavailable'],
  ])(
    'reports the only cue %s to %s "%s" as %s',
    async (start, end, text, code) => {
      await expect(
        downloadFrom(respondWithCue(start, end, text)),
      ).rejects.toMatchObject({code});
    },
  );

  test.each([
    ['00:41:10', '00:41:13', 'Open the gate.'],
    ['00:41:10', '00:41:13', 'Speed limit 30'],
    ['00:00:02', '00:00:05', 'Paris, 1943'],
  ])('accepts the forced subtitle %s to %s "%s"', async (start, end, text) => {
    const bytes = await downloadFrom(respondWithCue(start, end, text));

    expect(new TextDecoder().decode(bytes)).toContain(text);
  });
});
