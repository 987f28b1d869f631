import {z} from 'zod';

/** An ISO 639-1 code (`pt`), a variant (`pt-BR`) or `und`. */
export type LanguageTag = string;

export type TextDirection = 'ltr' | 'rtl';

export interface LanguageRef {
  /** ISO 639-1 code, or `und` for an unrecognised language. */
  language: string;
  /** Complete BCP 47 tag of the variant, such as `pt-BR`. */
  variant?: string;
}

export const languageFields = {
  language: z.string(),
  variant: z.string().optional(),
};
