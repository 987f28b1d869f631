import {z} from 'zod';
import {SOURCE_IDS} from './subtitle';

export const settingsSchema = z.object({
  enabledSources: z.array(z.enum(SOURCE_IDS)),
  /** Language tags in order of preference. Empty means all languages. */
  defaultLanguages: z.array(z.string()),
  hiFilter: z.enum(['all', 'hide', 'only']),
  notifAsked: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type HearingImpairedFilter = Settings['hiFilter'];
