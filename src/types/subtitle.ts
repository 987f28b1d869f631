import {z} from 'zod';
import {languageFields, type LanguageRef} from './language';
import {episodeFields, type EpisodeRef} from './title';

export const MAX_SUBTITLE_BYTES = 5 * 1024 * 1024;

export const SOURCE_IDS = ['general1', 'general2', 'hebrew'] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export const SUBTITLE_FORMATS = ['srt', 'vtt', 'ass', 'ssa'] as const;
export type SubtitleFormat = (typeof SUBTITLE_FORMATS)[number];

export interface SubtitleResult extends LanguageRef, Partial<EpisodeRef> {
  resultId: string;
  sourceId: SourceId;
  /** May be a URL that contains a personal key. Never stored, logged or displayed. */
  sourceFileId: string;
  release: string;
  /** The source's claim. The downloaded content decides the stored format. */
  format: SubtitleFormat;
  downloads?: number;
  hearingImpaired: boolean;
  forced?: boolean;
}

export const subtitleFileSchema = z.object({
  id: z.string(),
  titleId: z.string(),
  titleName: z.string(),
  ...episodeFields,
  ...languageFields,
  format: z.enum(SUBTITLE_FORMATS),
  sourceId: z.enum(SOURCE_IDS),
  release: z.string(),
  /** Relative to app storage, whose absolute path changes between iOS app updates. */
  localPath: z.string(),
  sizeBytes: z.number().int(),
  cueCount: z.number().int(),
  origin: z.enum(['downloaded', 'translated']),
  parentFileId: z.string().optional(),
  createdAt: z.iso.datetime(),
  posterUrl: z.string().nullish(),
  untranslatedCueCount: z.number().int().optional(),
});

export type SubtitleFile = z.infer<typeof subtitleFileSchema>;

export interface Cue {
  index: number;
  startMs: number;
  endMs: number;
  text: string;
  /** Style name of an ASS or SSA event. */
  styleTag?: string;
}
