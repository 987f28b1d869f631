import {z} from 'zod';
import {titleRefSchema} from '../../src/types/title';
import titles from './titles.json';

const catalogTitleSchema = titleRefSchema.extend({
  /** Matched by the title search but not returned, as by a real service. */
  alternativeName: z.string().optional(),
  /** Episode count of each season, starting at season 1. */
  episodeCounts: z.array(z.number()).optional(),
  /** The title search withholds `episodeCounts`; the subtitle sources still apply them. */
  hasUnknownSeasons: z.boolean().optional(),
});

export type CatalogTitle = z.infer<typeof catalogTitleSchema>;

export const CATALOG_TITLES = z.array(catalogTitleSchema).parse(titles);

export function findCatalogTitle(titleId: string): CatalogTitle | undefined {
  return CATALOG_TITLES.find(title => title.id === titleId);
}
