import type { Layer } from './renderLayers';

const BACKGROUND_PATH = 'art/icon/background.svg';
const MASCOT_PATH = 'art/mascot/nudge.svg';

/** Centers the figure, which sits low in its view box to leave room for more parcels. */
function createMascotLayer(svgPath: string, scale: number): Layer {
  return { svgPath, scale, offsetX: 0.005 * scale, offsetY: -0.095 * scale };
}

export const STORE_ICON: Layer[] = [
  { svgPath: BACKGROUND_PATH, scale: 108 / 72 },
  createMascotLayer(MASCOT_PATH, 0.92),
];

/** iOS draws its own background behind the dark and tinted icons. */
export const STORE_ICON_FOREGROUND: Layer[] = [createMascotLayer(MASCOT_PATH, 0.92)];

export const ADAPTIVE_BACKGROUND: Layer[] = [{ svgPath: BACKGROUND_PATH, scale: 1 }];

// Launcher masks keep a central circle of 66 dp on a canvas of 108 dp.
export const ADAPTIVE_FOREGROUND: Layer[] = [createMascotLayer(MASCOT_PATH, 0.58)];
export const ADAPTIVE_MONOCHROME: Layer[] = [createMascotLayer('art/icon/monochrome.svg', 0.54)];

export const NOTIFICATION_ICON: Layer[] = [{ svgPath: 'art/icon/notification.svg', scale: 1 }];

/** Android 12 and later clip the logo to a central circle of 192 dp on a canvas of 288 dp. */
export const SPLASH_LOGO: Layer[] = [createMascotLayer(MASCOT_PATH, 0.64)];
