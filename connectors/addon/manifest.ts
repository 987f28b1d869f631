import {z} from 'zod';
import {fetchJson} from '../http';
import {createLenientArray} from './lenientSchemas';
import {contentTypeSchema, type ContentType} from './resource';

export interface SearchCatalog {
  type: ContentType;
  id: string;
  supportsPaging: boolean;
}

export interface Manifest {
  searchCatalogs: SearchCatalog[];
  supportsSubtitles: boolean;
  requiresConfiguration: boolean;
}

const resourceNameSchema = z.union([
  z.string(),
  z.object({name: z.string()}).transform(resource => resource.name),
]);

/** Merges `extra` with its older form, `extraSupported` and `extraRequired`. */
const catalogSchema = z
  .object({
    type: contentTypeSchema,
    id: z.string(),
    extra: createLenientArray(
      z.object({name: z.string(), isRequired: z.boolean().catch(false)}),
    ),
    extraSupported: createLenientArray(z.string()),
    extraRequired: createLenientArray(z.string()),
  })
  .transform(({type, id, extra, extraSupported, extraRequired}) => ({
    type,
    id,
    supportedExtras: [...extra.map(({name}) => name), ...extraSupported],
    requiredExtras: [
      ...extra.filter(({isRequired}) => isRequired).map(({name}) => name),
      ...extraRequired,
    ],
  }));

const manifestSchema = z.object({
  id: z.string(),
  resources: z.array(z.unknown()).pipe(createLenientArray(resourceNameSchema)),
  catalogs: createLenientArray(catalogSchema),
  behaviorHints: z
    .object({configurationRequired: z.boolean()})
    .catch({configurationRequired: false}),
});

function isSearchable(catalog: z.infer<typeof catalogSchema>): boolean {
  return (
    catalog.supportedExtras.includes('search') &&
    catalog.requiredExtras.every(name => name === 'search')
  );
}

/** Resolves to undefined when the response is not an add-on manifest. */
export async function fetchManifest(
  address: string,
  signal?: AbortSignal,
): Promise<Manifest | undefined> {
  const body = await fetchJson(`${address}/manifest.json`, signal);
  const manifest = manifestSchema.safeParse(body).data;
  if (!manifest) {
    return undefined;
  }
  return {
    searchCatalogs: manifest.catalogs.filter(isSearchable).map(catalog => ({
      type: catalog.type,
      id: catalog.id,
      supportsPaging: catalog.supportedExtras.includes('skip'),
    })),
    supportsSubtitles: manifest.resources.includes('subtitles'),
    requiresConfiguration: manifest.behaviorHints.configurationRequired,
  };
}
