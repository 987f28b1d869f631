import {z} from 'zod';

export const translationJobSchema = z.object({
  /** Also the id of the translated SubtitleFile, once that is saved. */
  id: z.string(),
  fileId: z.string(),
  sourceLang: z.string(),
  targetLang: z.string(),
  status: z.enum(['queued', 'running', 'done', 'cancelled', 'failed']),
  doneCues: z.number().int(),
  totalCues: z.number().int(),
  /** Display text of the failure. */
  error: z.string().optional(),
  /** Time of queuing, replaced by the time at which the job starts to run. */
  startedAt: z.iso.datetime(),
});

export type TranslationJob = z.infer<typeof translationJobSchema>;
export type LanguagePair = Pick<TranslationJob, 'sourceLang' | 'targetLang'>;

export const languageModelSchema = z.object({
  /** Language pair, such as `en-he`. */
  lang: z.string(),
  status: z.enum(['absent', 'downloading', 'ready', 'failed']),
  progress: z.number().int().min(0).max(100),
  sizeBytes: z.number().int().optional(),
  /** Display text of the failure. */
  error: z.string().optional(),
});

export type LanguageModel = z.infer<typeof languageModelSchema>;
