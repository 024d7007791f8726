/** Renders assets/leaf.svg into the icons and launch images of both native projects. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const LEAF_PATH = 'assets/leaf.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Lovage/Images.xcassets';
const BRAND_COLOR = '#1E7A46';

// An adaptive icon layer is 108 dp wide, and launchers show the central 72 dp.
const LAYER_SIZE_DP = 108;
const VISIBLE_SIZE_DP = 72;
const LEGACY_ICON_SIZE_DP = 48;
const LAUNCH_LOGO_SIZE_DP = 128;
const IOS_ICON_SIZE_PX = 1024;

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

function renderLayer(sizePx: number): Promise<Buffer> {
  return sharp(LEAF_PATH).resize(sizePx).png().toBuffer();
}

/** Has no alpha channel, which the App Store requires. */
async function renderSquareIcon(sizePx: number): Promise<Buffer> {
  const layerSizePx = (sizePx * LAYER_SIZE_DP) / VISIBLE_SIZE_DP;
  const insetPx = (layerSizePx - sizePx) / 2;
  return sharp(await renderLayer(layerSizePx))
    .extract({ left: insetPx, top: insetPx, width: sizePx, height: sizePx })
    .flatten({ background: BRAND_COLOR })
    .toBuffer();
}

async function renderRoundIcon(sizePx: number): Promise<Buffer> {
  const circleMask = Buffer.from(
    `<svg width="${sizePx}" height="${sizePx}"><circle cx="50%" cy="50%" r="50%"/></svg>`,
  );
  return sharp(await renderSquareIcon(sizePx))
    .composite([{ input: circleMask, blend: 'dest-in' }])
    .toBuffer();
}

async function writeImage(filePath: string, image: Buffer): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, image);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeImage(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      await renderLayer(LAYER_SIZE_DP * scale),
    );
    await writeImage(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      await renderRoundIcon(LEGACY_ICON_SIZE_DP * scale),
    );
    await writeImage(
      `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      await renderRoundIcon(LAUNCH_LOGO_SIZE_DP * scale),
    );
  }
}

async function writeIosImages(): Promise<void> {
  await writeImage(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    await renderSquareIcon(IOS_ICON_SIZE_PX),
  );
  for (const scale of IOS_SCALES) {
    await writeImage(
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      await renderRoundIcon(LAUNCH_LOGO_SIZE_DP * scale),
    );
  }
}

void Promise.all([writeAndroidImages(), writeIosImages()]);
