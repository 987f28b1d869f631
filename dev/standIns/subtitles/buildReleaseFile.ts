import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import {strToU8, zipSync} from 'fflate';
import {MAX_SUBTITLE_BYTES} from '../../../src/types/subtitle';
import {formatCues} from './formatCues';
import type {Release} from './releases';
import scenes from './scenes.json';

const scenesByLanguage: Record<string, typeof scenes.en> = scenes;

/** Languages without a scene, including `und`, get the English one. */
function getSceneCueTexts(release: Release): string[] {
  const {cueTexts, soundDescription} =
    scenesByLanguage[release.languageTag] ?? scenes.en;
  if (release.forced) {
    return cueTexts.slice(0, 2);
  }
  return release.hearingImpaired ? [soundDescription, ...cueTexts] : cueTexts;
}

/** Every text is distinct, so each needs its own Translator call. */
function generateThousandCueTexts(): string[] {
  return Array.from({length: 250}, (_, index) => [
    `Ferry ${index + 1} is ready to leave.`,
    `Is anyone still waiting at gate ${index + 1}?`,
    `Please take your bags to cabin ${index + 1}.`,
    `<i>This is the last call for ferry ${index + 1}.</i>`,
  ]).flat();
}

/** Swaps a line's dialogue dash and final punctuation, as in files made for left-to-right players. */
function flipPunctuation(cueText: string): string {
  return cueText
    .replace(/^(<i>)?(.*?)([.,!?]+)(<\/i>)?$/gm, '$1$3$2$4')
    .replace(/^([.,!?]*)- (.*)$/gm, '$1$2 -');
}

function encodeScene(release: Release): Uint8Array {
  return strToU8(
    formatCues(getSceneCueTexts(release), release.format ?? 'srt'),
  );
}

function createZip(files: Record<string, Uint8Array>): Uint8Array {
  // A fixed modification time keeps the bytes deterministic.
  return zipSync(files, {mtime: '2020-01-01T12:00:00'});
}

/** Returns the bytes that a source serves for `release`. */
export function buildReleaseFile(
  release: Release,
  releaseName: string,
): Uint8Array {
  switch (release.payload) {
    case undefined:
      return encodeScene(release);
    case 'thousand_cues':
      return strToU8(formatCues(generateThousandCueTexts(), 'srt'));
    case 'single_file_zip':
      return createZip({
        [`${releaseName}.srt`]: encodeScene(release),
        [`${releaseName}.nfo`]: strToU8(`Synchronised to ${releaseName}`),
      });
    case 'multi_file_zip':
      return createZip({
        [`${releaseName}.srt`]: encodeScene(release),
        [`${releaseName}.SDH.srt`]: encodeScene({
          ...release,
          hearingImpaired: true,
        }),
        [`${releaseName}.Forced.srt`]: encodeScene({...release, forced: true}),
      });
    case 'oversized': {
      const text = formatCues(generateThousandCueTexts(), 'srt');
      const repeatCount = Math.floor(MAX_SUBTITLE_BYTES / text.length) + 1;
      return strToU8(text.repeat(repeatCount));
    }
    case 'flipped_windows_1255': {
      const cueTexts = getSceneCueTexts(release).map(flipPunctuation);
      return createSinglebyteEncoder('windows-1255')(
        formatCues(cueTexts, 'srt'),
      );
    }
  }
}
