import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Sharp } from 'sharp';
import {
  ADAPTIVE_BACKGROUND,
  ADAPTIVE_FOREGROUND,
  ADAPTIVE_MONOCHROME,
  NOTIFICATION_ICON,
  SPLASH_LOGO,
  STORE_ICON,
  STORE_ICON_FOREGROUND,
} from './compositions';
import { renderLayers } from './renderLayers';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ICON_DIRECTORY = 'ios/Trundle/Images.xcassets/AppIcon.appiconset';
const IOS_SPLASH_DIRECTORY = 'ios/Trundle/Images.xcassets/SplashLogo.imageset';

const SPLASH_SIZE_DP = 288;
const ANDROID_PIXEL_RATIOS = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher_background', layers: ADAPTIVE_BACKGROUND, sizeDp: 108 },
  { type: 'mipmap', name: 'ic_launcher_foreground', layers: ADAPTIVE_FOREGROUND, sizeDp: 108 },
  { type: 'mipmap', name: 'ic_launcher_monochrome', layers: ADAPTIVE_MONOCHROME, sizeDp: 108 },
  { type: 'drawable', name: 'ic_notification', layers: NOTIFICATION_ICON, sizeDp: 24 },
  { type: 'drawable', name: 'splash_logo', layers: SPLASH_LOGO, sizeDp: SPLASH_SIZE_DP },
];

async function writeImage(outputPath: string, image: Sharp): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  await image.toFile(outputPath);
  console.log(outputPath);
}

async function writeAndroidImages(): Promise<void> {
  for (const { type, name, layers, sizeDp } of ANDROID_IMAGES) {
    for (const [density, pixelRatio] of Object.entries(ANDROID_PIXEL_RATIOS)) {
      await writeImage(
        `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
        renderLayers(layers, sizeDp * pixelRatio),
      );
    }
  }
  await writeImage('art/icon/play-store.png', renderLayers(STORE_ICON, 512));
}

async function writeIosImages(): Promise<void> {
  // App Store Connect rejects a default icon that has an alpha channel.
  await writeImage(`${IOS_ICON_DIRECTORY}/light.png`, renderLayers(STORE_ICON, 1024).removeAlpha());
  await writeImage(`${IOS_ICON_DIRECTORY}/dark.png`, renderLayers(STORE_ICON_FOREGROUND, 1024));
  await writeImage(
    `${IOS_ICON_DIRECTORY}/tinted.png`,
    renderLayers(STORE_ICON_FOREGROUND, 1024).flatten({ background: 'black' }).grayscale(),
  );
  for (const pixelRatio of [2, 3]) {
    await writeImage(
      `${IOS_SPLASH_DIRECTORY}/logo@${pixelRatio}x.png`,
      renderLayers(SPLASH_LOGO, SPLASH_SIZE_DP * pixelRatio),
    );
  }
}

writeAndroidImages().then(writeIosImages);
