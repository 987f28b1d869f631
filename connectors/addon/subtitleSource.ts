import {z} from 'zod';
import {ServiceError} from '../../src/services/errors';
import type {SubtitleSource} from '../../src/services/SubtitleSource';
import {MAX_SUBTITLE_BYTES, type SourceId} from '../../src/types/subtitle';
import {fetchBytes} from '../http';
import {throwIfErrorSubtitle} from './errorSubtitle';
import {parseResponse, parseValidEntries} from './lenientSchemas';
import {resolveResponseUrl} from './resolveResponseUrl';
import {fetchResource} from './resource';
import {getSubtitleDetails, subtitleEntrySchema} from './subtitleEntry';
import type {ResolveTitleId} from './titleIdResolver';

interface AddonSubtitleSourceOptions {
  sourceId: SourceId;
  /** Returns the add-on's current address, or throws ServiceError. */
  requireAddress(): string;
  resolveTitleId: ResolveTitleId;
}

const responseSchema = z.object({subtitles: z.array(z.unknown())});

export function createAddonSubtitleSource({
  sourceId,
  requireAddress,
  resolveTitleId,
}: AddonSubtitleSourceOptions): SubtitleSource {
  return {
    // The protocol has no language parameter.
    async search(titleId, season, episode, _languages, signal) {
      const address = requireAddress();
      const isEpisode = season !== undefined && episode !== undefined;
      const type = isEpisode ? 'series' : 'movie';
      const resolvedId = await resolveTitleId(titleId, type, signal);
      const id = isEpisode ? `${resolvedId}:${season}:${episode}` : resolvedId;
      const body = await fetchResource(
        address,
        {resource: 'subtitles', type, id},
        signal,
      );
      const {subtitles} = parseResponse(responseSchema, body);

      return parseValidEntries(subtitleEntrySchema, subtitles).flatMap(
        entry => {
          const fileUrl = resolveResponseUrl(entry.url, address);
          if (!fileUrl) {
            return [];
          }
          return {
            // The URL identifies the file, since `entry.id` is neither unique nor stable.
            resultId: `${sourceId}:${fileUrl}`,
            sourceId,
            sourceFileId: fileUrl,
            season,
            episode,
            ...getSubtitleDetails(entry, fileUrl),
          };
        },
      );
    },

    async download(sourceFileId, signal) {
      // The address may have changed since the search.
      const fileUrl = resolveResponseUrl(sourceFileId, requireAddress());
      if (!fileUrl) {
        throw new ServiceError(
          'unavailable',
          `sourceFileId is not a permitted URL for sourceId "${sourceId}".`,
        );
      }
      const bytes = await fetchBytes(fileUrl, MAX_SUBTITLE_BYTES, signal);
      throwIfErrorSubtitle(bytes);
      return bytes;
    },
  };
}
