// Renders icon.svg to the logo, the launcher icons, the notification icon and the splash screens.
import {execFileSync} from 'node:child_process';
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';

const SOURCE_PATH = 'dev/release/icon.svg';
const CANVAS_UNITS = 108;
const VISIBLE_UNITS = 72;
const PIXELS_PER_UNIT = 16;

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_ICON_PATH =
  'ios/Cuelight/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const SPLASH_WORKING_DIRECTORY = '.cache/bootsplash';

interface IconVariant {
  /** Side of the central square to keep, in canvas units. */
  cropUnits?: number;
  /** Corner radius as a percentage of the side. */
  radiusPercent?: number;
  /** CSS applied to the source. */
  stylesheet?: string;
}

const SQUARE: IconVariant = {cropUnits: VISIBLE_UNITS};
const ROUNDED: IconVariant = {...SQUARE, radiusPercent: 28};
const BACKGROUND: IconVariant = {stylesheet: '#screen, #light {display: none}'};
const FOREGROUND: IconVariant = {stylesheet: '#background {display: none}'};
const MONOCHROME: IconVariant = {
  stylesheet:
    '#background, #light {display: none} #screen {fill: #FFF; mask: url(#cutout)}',
};
const NOTIFICATION: IconVariant = {...MONOCHROME, cropUnits: 54};

const ANDROID_ICONS = [
  ['mipmap', 'ic_launcher', 48, ROUNDED],
  ['mipmap', 'ic_launcher_background', 108, BACKGROUND],
  ['mipmap', 'ic_launcher_foreground', 108, FOREGROUND],
  ['mipmap', 'ic_launcher_monochrome', 108, MONOCHROME],
  ['drawable', 'ic_notification', 24, NOTIFICATION],
] as const;

function renderIcon(
  {cropUnits = CANVAS_UNITS, radiusPercent = 0, stylesheet}: IconVariant,
  sizePixels: number,
): Promise<Buffer> {
  const cropPixels = cropUnits * PIXELS_PER_UNIT;
  const offset = ((CANVAS_UNITS - cropUnits) / 2) * PIXELS_PER_UNIT;
  const cornerMask = `<svg width="${sizePixels}" height="${sizePixels}">
    <rect width="100%" height="100%" rx="${radiusPercent}%"/>
  </svg>`;

  return sharp(SOURCE_PATH, {svg: {stylesheet}})
    .extract({left: offset, top: offset, width: cropPixels, height: cropPixels})
    .resize(sizePixels)
    .composite([{input: Buffer.from(cornerMask), blend: 'dest-in'}])
    .png({adaptiveFiltering: true, compressionLevel: 9})
    .toBuffer();
}

async function writeIcon(
  outputPath: string,
  variant: IconVariant,
  sizePixels: number,
): Promise<void> {
  await mkdir(dirname(outputPath), {recursive: true});
  await writeFile(outputPath, await renderIcon(variant, sizePixels));
}

async function writeAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [resourceType, name, sizeDp, variant] of ANDROID_ICONS) {
      const outputPath = `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}/${name}.png`;
      await writeIcon(outputPath, variant, sizeDp * scale);
    }
  }
}

/** The App Store rejects an icon that has an alpha channel. */
async function writeIosIcon(): Promise<void> {
  const icon = await renderIcon(SQUARE, 1024);
  await sharp(icon).removeAlpha().toFile(IOS_ICON_PATH);
}

async function writeSplashScreens(): Promise<void> {
  const logoPath = `${SPLASH_WORKING_DIRECTORY}/source.png`;
  await writeIcon(logoPath, ROUNDED, 1024);
  execFileSync(
    'npx',
    [
      'react-native-bootsplash',
      'generate',
      logoPath,
      '--platforms=android,ios',
      '--background=000009',
      '--logo-width=96',
      `--assets-output=${SPLASH_WORKING_DIRECTORY}`,
    ],
    {stdio: 'inherit'},
  );
}

async function generateIcons(): Promise<void> {
  await writeIcon('src/assets/logo.png', ROUNDED, 144);
  await writeAndroidIcons();
  await writeIosIcon();
  await writeSplashScreens();
}

generateIcons();
