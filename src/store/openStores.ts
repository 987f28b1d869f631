import groupBy from 'lodash/groupBy';
import {z} from 'zod';
import {CONNECTION_IDS} from '../services/Connections';
import type {KeyValueStorage} from '../services/Device';
import {
  downloadHistoryEntrySchema,
  searchHistoryEntrySchema,
} from '../types/history';
import {settingsSchema} from '../types/settings';
import {subtitleFileSchema} from '../types/subtitle';
import {recentTitleSchema} from '../types/title';
import {languageModelSchema, translationJobSchema} from '../types/translation';
import {Collection, type CollectionOptions} from './Collection';

const MAX_RECENT_COUNT = 20;
const MAX_HISTORY_COUNT = 500;

/** Id of the only record in the settings collection. */
export const SETTINGS_ID = 'settings';

const connectionSchema = z.object({
  id: z.enum(CONNECTION_IDS),
  address: z.string(),
  host: z.string(),
});

export type Stores = Awaited<ReturnType<typeof openStores>>;

export async function openStores(storage: KeyValueStorage) {
  const entries = Object.entries(
    await storage.getMany(await storage.getAllKeys()),
  );
  const entriesByCollection = groupBy(entries, ([key]) =>
    key.slice(0, key.indexOf('/')),
  );
  const openCollection = <Item>(options: CollectionOptions<Item>) =>
    new Collection(storage, options, entriesByCollection[options.name] ?? []);

  return {
    /** Holds only the settings that the viewer changed. */
    settings: openCollection({
      name: 'settings',
      schema: settingsSchema.partial(),
      getId: () => SETTINGS_ID,
    }),
    connections: openCollection({
      name: 'connections',
      schema: connectionSchema,
      getId: connection => connection.id,
    }),
    recents: openCollection({
      name: 'recents',
      schema: recentTitleSchema,
      getId: recent => recent.titleId,
      getTimestamp: recent => recent.lastUsedAt,
      maxCount: MAX_RECENT_COUNT,
    }),
    searches: openCollection({
      name: 'searches',
      schema: searchHistoryEntrySchema,
      getId: entry => entry.id,
      getTimestamp: entry => entry.at,
      maxCount: MAX_HISTORY_COUNT,
    }),
    downloads: openCollection({
      name: 'downloads',
      schema: downloadHistoryEntrySchema,
      getId: entry => entry.id,
      getTimestamp: entry => entry.at,
      maxCount: MAX_HISTORY_COUNT,
    }),
    files: openCollection({
      name: 'files',
      schema: subtitleFileSchema,
      getId: file => file.id,
      getTimestamp: file => file.createdAt,
    }),
    /** Files whose save or delete has begun and not finished. */
    fileJournal: openCollection({
      name: 'fileJournal',
      schema: subtitleFileSchema.pick({localPath: true}),
      getId: entry => entry.localPath,
    }),
    jobs: openCollection({
      name: 'jobs',
      schema: translationJobSchema,
      getId: job => job.id,
      getTimestamp: job => job.startedAt,
    }),
    models: openCollection({
      name: 'models',
      schema: languageModelSchema,
      getId: model => model.lang,
    }),
  };
}
