import {toLanguageRef} from '../../../src/languages/languages';
import {ServiceError} from '../../../src/services/errors';
import type {SubtitleSource} from '../../../src/services/SubtitleSource';
import {formatEpisode} from '../../../src/text/format';
import {normalizeText} from '../../../src/text/normalizeText';
import type {SourceId, SubtitleResult} from '../../../src/types/subtitle';
import {scenarioStore, SLOW_DELAY_MS, type SourceMode} from '../scenario';
import {simulateRequest} from '../simulateRequest';
import {findCatalogTitle, type CatalogTitle} from '../titleCatalog';
import {buildReleaseFile} from './buildReleaseFile';
import {generateBulkReleases, RELEASES, type Release} from './releases';

/** A movie, or one episode of a show. */
interface Video {
  title: CatalogTitle;
  season: number | undefined;
  episode: number | undefined;
}

/** Serialised as `sourceFileId`, so that a download needs no earlier search. */
interface FileReference {
  release: Release;
  releaseName: string;
}

const MODE_DELAYS_MS: Partial<Record<SourceMode, number>> = {
  slow: SLOW_DELAY_MS,
  timeout: Infinity,
};

function isExistingVideo({title, season = 0, episode = 0}: Video): boolean {
  const episodeCount = title.episodeCounts?.[season - 1] ?? 0;
  return title.kind === 'movie' || (episode >= 1 && episode <= episodeCount);
}

/** Returns the start of a release name, such as `The.Matrix.1999` or `Fauda.S01E02`. */
function formatVideoName({title, season, episode}: Video): string {
  const {name, alternativeName = name, kind, year} = title;
  const words = normalizeText(/[a-z\d]/i.test(name) ? name : alternativeName)
    .split(' ')
    .map(word => word.charAt(0).toUpperCase() + word.slice(1));
  const episodeCode = formatEpisode({season, episode});
  return [...words, kind === 'movie' ? year : episodeCode].join('.');
}

/** Returns a factor from 0.5 to 1.5, which varies the counts between videos and preserves their order. */
function getDownloadsFactor({title, season = 0, episode = 0}: Video): number {
  const seed = Number(title.id.slice('tt'.length)) + 37 * season + 11 * episode;
  return 0.5 + (seed % 997) / 997;
}

function createResult(
  sourceId: SourceId,
  video: Video,
  release: Release,
): SubtitleResult {
  const releaseName = `${formatVideoName(video)}.${release.suffix}`;
  const fileReference: FileReference = {release, releaseName};
  return {
    resultId: `${sourceId}:${release.languageTag}:${releaseName}`,
    sourceId,
    sourceFileId: JSON.stringify(fileReference),
    release: releaseName,
    ...toLanguageRef(release.languageTag),
    format: release.format ?? 'srt',
    downloads:
      release.baseDownloads &&
      Math.round(release.baseDownloads * getDownloadsFactor(video)),
    hearingImpaired: release.hearingImpaired ?? false,
    forced: release.forced ?? false,
    season: video.season,
    episode: video.episode,
  };
}

function listReleases(sourceId: SourceId): Release[] {
  const {resultCount} = scenarioStore.getState();
  return resultCount === 0 || sourceId === 'hebrew'
    ? RELEASES[sourceId]
    : generateBulkReleases(sourceId, resultCount);
}

/** Applies the delay or failure of the source's mode, and resolves to that mode. */
async function simulateSourceRequest(
  sourceId: SourceId,
  signal?: AbortSignal,
): Promise<SourceMode> {
  const {[sourceId]: mode, sourceDelayMs} = scenarioStore.getState();
  await simulateRequest({
    delayMs: MODE_DELAYS_MS[mode] ?? sourceDelayMs,
    shouldFail: mode === 'fail',
    signal,
  });
  return mode;
}

export function createSubtitleSourceStandIn(
  sourceId: SourceId,
): SubtitleSource {
  return {
    async search(titleId, season, episode, _languages, signal) {
      const mode = await simulateSourceRequest(sourceId, signal);
      const title = findCatalogTitle(titleId);
      const video = title && {title, season, episode};
      if (mode === 'empty' || !video || !isExistingVideo(video)) {
        return [];
      }
      return listReleases(sourceId).map(release =>
        createResult(sourceId, video, release),
      );
    },

    async download(sourceFileId, signal) {
      const mode = await simulateSourceRequest(sourceId, signal);
      if (mode === 'quota') {
        throw new ServiceError(
          'quota_exceeded',
          `Simulated quota error for sourceId "${sourceId}".`,
        );
      }
      const {release, releaseName}: FileReference = JSON.parse(sourceFileId);
      return buildReleaseFile(release, releaseName);
    },
  };
}
