// Renders the launcher icons and the splash logo of both platforms from assets/icon/.

import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { PROJECT_ROOT } from './stackSettings.js';

const IOS_IMAGES = 'ios/Leadlight/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SPLASH_LOGO_SIZE = 96;
const SPLASH_CANVAS_SIZE = 288;
const ADAPTIVE_LAYER_SIZE = 108;
const ADAPTIVE_VIEWPORT_SIZE = 72;

function renderLayer(name, size) {
  return sharp(path.join(PROJECT_ROOT, 'assets/icon', `${name}.svg`))
    .resize(size)
    .toBuffer();
}

async function renderIcon(size) {
  return sharp(await renderLayer('background', size))
    .composite([{ input: await renderLayer('window', size) }])
    .toBuffer();
}

async function renderRoundedIcon(size) {
  const mask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="24%"/></svg>`;
  return sharp(await renderIcon(size))
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

function centerOnCanvas(input, size) {
  return sharp({ create: { width: size, height: size, channels: 4, background: 'transparent' } })
    .composite([{ input }])
    .png();
}

async function writeImage(relativePath, image) {
  const outputPath = path.join(PROJECT_ROOT, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await image.toFile(outputPath);
}

async function writeIosImages() {
  // The App Store rejects an icon with an alpha channel.
  const icon = sharp(await renderIcon(1024)).removeAlpha();
  await writeImage(`${IOS_IMAGES}/AppIcon.appiconset/icon.png`, icon);
  const darkIcon = sharp(await renderLayer('window', 1024));
  await writeImage(`${IOS_IMAGES}/AppIcon.appiconset/icon-dark.png`, darkIcon);

  for (const scale of [2, 3]) {
    const logo = sharp(await renderRoundedIcon(SPLASH_LOGO_SIZE * scale));
    await writeImage(`${IOS_IMAGES}/BootSplashLogo.imageset/logo@${scale}x.png`, logo);
  }
}

async function writeAndroidImages(density, scale) {
  const iconPrefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  const layerSize = ADAPTIVE_LAYER_SIZE * scale;
  const background = await renderLayer('background', layerSize);
  await writeImage(`${iconPrefix}_background.png`, sharp(background));
  for (const name of ['window', 'monochrome']) {
    const layer = await renderLayer(name, ADAPTIVE_VIEWPORT_SIZE * scale);
    await writeImage(`${iconPrefix}_${name}.png`, centerOnCanvas(layer, layerSize));
  }

  await writeImage(
    `${ANDROID_RESOURCES}/drawable-${density}/bootsplash_logo.png`,
    centerOnCanvas(await renderRoundedIcon(SPLASH_LOGO_SIZE * scale), SPLASH_CANVAS_SIZE * scale),
  );
}

await writeIosImages();
for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  await writeAndroidImages(density, scale);
}
