import {LANGUAGES} from '../../../src/languages/languages';
import type {LanguageTag} from '../../../src/types/language';
import type {SourceId, SubtitleFormat} from '../../../src/types/subtitle';
import scenes from './scenes.json';

/** A subtitle that a source offers for every title and episode. */
export interface Release {
  languageTag: LanguageTag;
  /** The release name after the title: video quality, then the release group. */
  suffix: string;
  /** Defaults to `srt`. */
  format?: SubtitleFormat;
  /** Defaults to the scene in UTF-8. */
  payload?:
    | 'thousand_cues'
    | 'single_file_zip'
    | 'multi_file_zip'
    | 'oversized'
    | 'flipped_windows_1255';
  hearingImpaired?: boolean;
  forced?: boolean;
  /** Scaled for each title. Absent when the source reports no count. */
  baseDownloads?: number;
}

// prettier-ignore
export const RELEASES: Record<SourceId, Release[]> = {
  general1: [
    {languageTag: 'en', suffix: '1080p.BluRay.x264-SPARKS', baseDownloads: 48200},
    {languageTag: 'en', suffix: '720p.WEB-DL-NTb', baseDownloads: 31700},
    {languageTag: 'en', suffix: '1080p.WEB-DL.SDH.H.264-KiNGS', baseDownloads: 12900, hearingImpaired: true},
    {languageTag: 'en', suffix: '1080p.WEB-DL.DDP5.1.H.264-FLUX', baseDownloads: 9400, format: 'vtt'},
    {languageTag: 'en', suffix: '1080p.BluRay.x265-CtrlHD', baseDownloads: 6100, format: 'ass'},
    {languageTag: 'en', suffix: 'DVDRip.XviD-SAiNTS', baseDownloads: 4300, format: 'ssa'},
    {languageTag: 'en', suffix: '2160p.UHD.BluRay.REMUX.HDR.HEVC.TrueHD.7.1.Atmos-FraMeSToR', baseDownloads: 18500, payload: 'thousand_cues'},
    {languageTag: 'fr', suffix: '1080p.BluRay.x264-LOST', baseDownloads: 8800},
    {languageTag: 'es', suffix: '1080p.BluRay.x264-GECKOS', baseDownloads: 7600},
    {languageTag: 'de', suffix: '1080p.BluRay.x264-DETAiLS', baseDownloads: 3900},
    {languageTag: 'it', suffix: '720p.BluRay.x264-NovaRip', baseDownloads: 3100},
    {languageTag: 'pt-BR', suffix: '1080p.WEB-DL.H.264-SiGLA', baseDownloads: 9900},
    {languageTag: 'ru', suffix: '1080p.BDRip.x264-HELLYWOOD', baseDownloads: 2700},
    {languageTag: 'ar', suffix: '1080p.WEBRip.x265-PSA', baseDownloads: 6900},
    {languageTag: 'he', suffix: '1080p.BluRay.x264-ROVERS', baseDownloads: 2200},
    {languageTag: 'zh-Hans', suffix: '1080p.BluRay.x264-WiKi', baseDownloads: 4700, format: 'ass'},
  ],
  general2: [
    {languageTag: 'en', suffix: '720p.BluRay.x264-AMIABLE', baseDownloads: 22400, payload: 'single_file_zip'},
    {languageTag: 'en', suffix: '720p.HDTV.x264-DIMENSION', baseDownloads: 3500, payload: 'multi_file_zip'},
    {languageTag: 'en', suffix: '2160p.BluRay.x265-TERMiNAL', baseDownloads: 640, payload: 'oversized'},
    {languageTag: 'en', suffix: '1080p.WEB.Forced.H264-CAKES', forced: true},
    {languageTag: 'fr', suffix: '720p.WEB.H264-FRATERNiTY', baseDownloads: 2900, format: 'vtt'},
    {languageTag: 'fr', suffix: '1080p.WEB.SDH.H264-AvALoN', hearingImpaired: true},
    {languageTag: 'es-419', suffix: '1080p.WEB-DL.H.264-LatTeam', baseDownloads: 5200},
    {languageTag: 'de', suffix: '720p.WEB.SDH.h264-WAYNE', hearingImpaired: true},
    {languageTag: 'pt', suffix: '720p.BluRay.x264-SiNNERS', baseDownloads: 1400},
    {languageTag: 'nl', suffix: '1080p.WEB.h264-ADRENALiNE', baseDownloads: 1900},
    {languageTag: 'pl', suffix: '720p.BRRip.x264-KiT', baseDownloads: 2500},
    {languageTag: 'ja', suffix: '1080p.WEB-DL.AAC2.0-MagicStar'},
    {languageTag: 'he', suffix: 'DVDRip.XviD-DiAMOND', baseDownloads: 830, payload: 'flipped_windows_1255'},
    {languageTag: 'zh-Hant', suffix: '1080p.BluRay.x264-CHD', baseDownloads: 1600},
    {languageTag: 'und', suffix: '480p.WEBRip.x264-mSD'},
  ],
  hebrew: [
    {languageTag: 'he', suffix: '1080p.WEB-DL.H.264-SweetStar', baseDownloads: 5400},
    {languageTag: 'he', suffix: 'HDTV.XviD-LOL', baseDownloads: 1200, payload: 'flipped_windows_1255'},
    {languageTag: 'he', suffix: '720p.WEB.SDH.h264-KOGi', hearingImpaired: true},
  ],
};

const BULK_LANGUAGE_COUNT = 60;

/** The languages that have a scene come first. */
const BULK_LANGUAGE_TAGS = [
  ...new Set([...Object.keys(scenes), ...LANGUAGES.map(({tag}) => tag)]),
].slice(0, BULK_LANGUAGE_COUNT);

/** Returns the source's half of `totalCount` releases, spread evenly over 60 languages. */
export function generateBulkReleases(
  sourceId: 'general1' | 'general2',
  totalCount: number,
): Release[] {
  const groupCount = Math.ceil(totalCount / BULK_LANGUAGE_COUNT);
  const releases = Array.from({length: groupCount}, (_, groupIndex) =>
    BULK_LANGUAGE_TAGS.map(languageTag => ({
      languageTag,
      suffix: `1080p.WEB.H264-TEAM${groupIndex + 1}`,
      hearingImpaired: groupIndex % 3 === 2,
      baseDownloads: 100 * (groupIndex + 1),
    })),
  ).flat();
  const middleIndex = Math.ceil(totalCount / 2);
  return sourceId === 'general1'
    ? releases.slice(0, middleIndex)
    : releases.slice(middleIndex, totalCount);
}
