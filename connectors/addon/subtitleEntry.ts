import {z} from 'zod';
import {parseLanguage} from '../../src/languages/parseLanguage';
import {stripExtension} from '../../src/library/fileNames';
import {
  SUBTITLE_FORMATS,
  type SubtitleFormat,
  type SubtitleResult,
} from '../../src/types/subtitle';
import {decodeUrlComponent, parseHttpUrl} from '../httpUrl';
import {optionalCount, optionalText} from './lenientSchemas';

/** The protocol defines only `id`, `url` and `lang`. Add-ons invented the other fields. */
export const subtitleEntrySchema = z.object({
  id: optionalText,
  url: z.string().trim(),
  lang: optionalText,
  movieReleaseName: optionalText,
  releaseName: optionalText,
  subtitleFileName: optionalText,
  fileName: optionalText,
  label: optionalText,
  downloads: optionalCount,
  downloadCount: optionalCount,
});

type SubtitleEntry = z.infer<typeof subtitleEntrySchema>;
type SubtitleDetails = Omit<
  SubtitleResult,
  'resultId' | 'sourceId' | 'sourceFileId'
>;

const UNNAMED_RELEASE = 'Unnamed release';
const NAME_AFTER_BRACKETED_PREFIX = /^\[[^\]]*\]\s*(.+)/;

const HEARING_IMPAIRED_TOKEN =
  /(?<!\bnon? )\b(sdh|cc|hearing impaired)\b(?! removed)/i;
/** Case-sensitive, because "Hi" is a word of a title. */
const HI_TOKEN = /(?<!\b[Nn](?:on?|ON?) )\b(HI|hi)\b(?! [Rr]emoved)/;
const FORCED_TOKEN = /(?<!\bnon? )\bforced\b/i;

/** Returns every text that may name the release, most reliable first. */
function listNames(entry: SubtitleEntry, fileUrl: string): string[] {
  const urlFileName = parseHttpUrl(fileUrl)?.path.split('/').pop() ?? '';
  return [
    entry.movieReleaseName,
    entry.releaseName,
    entry.subtitleFileName,
    entry.fileName,
    entry.label,
    NAME_AFTER_BRACKETED_PREFIX.exec(entry.id ?? '')?.[1],
    decodeUrlComponent(urlFileName),
  ].filter((name): name is string => Boolean(name));
}

function guessFormat(names: string[]): SubtitleFormat {
  const formats = names.flatMap(name =>
    SUBTITLE_FORMATS.filter(format =>
      name.toLowerCase().endsWith(`.${format}`),
    ),
  );
  return formats[0] ?? 'srt';
}

/** `fileUrl` is `entry.url` after `resolveResponseUrl`. */
export function getSubtitleDetails(
  entry: SubtitleEntry,
  fileUrl: string,
): SubtitleDetails {
  const names = listNames(entry, fileUrl);
  const [name = UNNAMED_RELEASE] = names;
  const {language, variant} = parseLanguage(entry.lang ?? '');
  const tokens = [...names, entry.lang].join(',').replace(/[._-]/g, ' ');
  const isHindi = language === 'hi';
  return {
    release: stripExtension(name) || name,
    language,
    variant,
    format: guessFormat(names),
    downloads: entry.downloads ?? entry.downloadCount,
    hearingImpaired:
      HEARING_IMPAIRED_TOKEN.test(tokens) ||
      (HI_TOKEN.test(tokens) && !isHindi),
    forced: FORCED_TOKEN.test(tokens),
  };
}
