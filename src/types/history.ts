import {z} from 'zod';
import {languageFields} from './language';
import {SOURCE_IDS} from './subtitle';
import {episodeFields, titleRefSchema} from './title';

export const searchHistoryEntrySchema = z.object({
  id: z.string(),
  query: z.string(),
  titleId: z.string().optional(),
  ...episodeFields,
  at: z.iso.datetime(),
  /** The picked title, without its poster URL, which may contain a personal key. */
  title: titleRefSchema.omit({posterUrl: true}).optional(),
});

export type SearchHistoryEntry = z.infer<typeof searchHistoryEntrySchema>;

export const downloadHistoryEntrySchema = z.object({
  id: z.string(),
  fileId: z.string().optional(),
  titleName: z.string(),
  sourceId: z.enum(SOURCE_IDS),
  ...languageFields,
  at: z.iso.datetime(),
  ...episodeFields,
});

export type DownloadHistoryEntry = z.infer<typeof downloadHistoryEntrySchema>;
