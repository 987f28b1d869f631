import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {scenarioStore} from '../../dev/standIns/scenario';
import {createSubtitleSourceStandIn} from '../../dev/standIns/subtitles/subtitleSource';
import {zipReader} from '../../dev/zipReader';
import {REQUEST_TIMEOUT_MS, runWithTimeout} from '../../src/services/abort';
import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import {MAX_SUBTITLE_BYTES} from '../../src/types/subtitle';
import {resetScenario} from './resetScenario';

const sources = {
  general1: createSubtitleSourceStandIn('general1'),
  general2: createSubtitleSourceStandIn('general2'),
};

beforeEach(resetScenario);
afterEach(() => vi.useRealTimers());

async function searchSources(titleId = 'tt0133093', season, episode) {
  const searches = Object.values(sources).map(source =>
    source.search(titleId, season, episode, []),
  );
  return (await Promise.all(searches)).flat();
}

async function downloadRelease(releaseGroup) {
  const {sourceId, sourceFileId} = (await searchSources()).find(({release}) =>
    release.endsWith(`-${releaseGroup}`),
  );
  return sources[sourceId].download(sourceFileId);
}

describe('search', () => {
  test('names releases after the episode', async () => {
    const [result] = await searchSources('tt0903747', 2, 3);

    expect(result.release).toBe('Breaking.Bad.S02E03.1080p.BluRay.x264-SPARKS');
  });

  test.each([
    ['known', 'tt0903747', 7],
    ['unknown', 'tt11280740', 9],
  ])(
    'ends a season of %s length at its last episode',
    async (_description, titleId, lastEpisode) => {
      expect(await searchSources(titleId, 1, lastEpisode)).not.toEqual([]);
      expect(await searchSources(titleId, 1, lastEpisode + 1)).toEqual([]);
    },
  );

  test.each([201, 2000])(
    'returns %i distinct files for that resultCount',
    async resultCount => {
      scenarioStore.setState({resultCount});
      const fileIds = (await searchSources()).map(
        result => result.sourceFileId,
      );

      expect(new Set(fileIds).size).toBe(resultCount);
    },
  );

  test('spreads resultCount over 60 languages', async () => {
    scenarioStore.setState({resultCount: 200});
    const tags = (await searchSources()).map(
      result => result.variant ?? result.language,
    );

    expect(new Set(tags).size).toBe(60);
  });

  test('returns nothing in the empty mode', async () => {
    scenarioStore.setState({general1: 'empty', general2: 'empty'});

    expect(await searchSources()).toEqual([]);
  });

  test('rejects in the fail mode', async () => {
    scenarioStore.setState({general2: 'fail'});

    await expect(searchSources()).rejects.toMatchObject({code: 'unavailable'});
  });

  test('exceeds the request timeout in the timeout mode', async () => {
    vi.useFakeTimers();
    scenarioStore.setState({general1: 'timeout'});
    const errorCode = runWithTimeout(() => searchSources()).catch(
      error => error.code,
    );
    await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await errorCode).toBe('timeout');
  });
});

describe('download', () => {
  test.each([
    ['SPARKS', 'srt', 8],
    ['FLUX', 'vtt', 8],
    ['CtrlHD', 'ass', 8],
    ['SAiNTS', 'ssa', 8],
    ['FraMeSToR', 'srt', 1000],
  ])('%s is %s with %i cues', async (releaseGroup, format, cueCount) => {
    const text = new TextDecoder().decode(await downloadRelease(releaseGroup));
    const document = parseSubtitle(text);

    expect(document.format).toBe(format);
    expect(document.cues).toHaveLength(cueCount);
  });

  test.each([
    ['AMIABLE', 1],
    ['DIMENSION', 3],
  ])('%s is a zip with %i subtitle files', async (releaseGroup, fileCount) => {
    const entries = await zipReader.listEntries(
      await downloadRelease(releaseGroup),
    );

    expect(entries.filter(({path}) => path.endsWith('.srt'))).toHaveLength(
      fileCount,
    );
  });

  test('TERMiNAL exceeds the size limit', async () => {
    const bytes = await downloadRelease('TERMiNAL');

    expect(bytes.length).toBeGreaterThan(MAX_SUBTITLE_BYTES);
  });

  test('DiAMOND is pre-flipped Hebrew in Windows-1255', async () => {
    const bytes = await downloadRelease('DiAMOND');

    expect(new TextDecoder('windows-1255').decode(bytes)).toContain(
      '\n?הבאת את המפה -\n',
    );
  });

  test('rejects in the quota mode', async () => {
    scenarioStore.setState({general1: 'quota'});

    await expect(downloadRelease('SPARKS')).rejects.toMatchObject({
      code: 'quota_exceeded',
    });
  });
});
