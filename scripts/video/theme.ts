import { GRADIENTS, lightColors } from '../../src/theme/colors';
import { SCENES } from '../../src/theme/scenes';

// 720 × 1280 at 30 fps is the largest frame that H.264 level 3.1 allows.
export const WIDTH = 720;
export const HEIGHT = 1280;
export const CENTER_X = WIDTH / 2;
export const GROUND_Y = 942;

/** Pixels per second. A whole number of pixels per frame encodes with almost no residual. */
export const GROUND_SPEED = 120;

/** Pixels per unit of the mascot SVG files. */
export const MASCOT_SCALE = 2;

export const COLORS = {
  white: lightColors.white,
  text: lightColors.text,
  secondaryText: lightColors.secondaryText,
  primary: lightColors.primaryText,
  ring: '#0099FF',
  track: lightColors.track,
  met: '#0FA896',
  gold: '#FFD66B',
} as const;

export const CELEBRATION_GRADIENT = GRADIENTS.celebration;
export const CONFETTI_COLORS = ['#FF9E9E', '#FFD66B', '#8DE8B0', '#FFFFFF', '#CDB0FF'];

export const MORNING_PALETTE = {
  skyTop: SCENES.dusk.sky[0],
  skyBottom: SCENES.dusk.sky[1],
  light: '#FFC94D',
  star: 'none',
  cloud: '#FFFFFF',
  farHill: SCENES.dusk.farHill,
  nearHill: SCENES.dusk.nearHill,
  foliage: '#58AB7A',
  trunk: '#B08D6A',
  path: '#FFF0CF',
  grass: '#93CB8B',
  petal: '#FFD9DF',
};

export type Palette = typeof MORNING_PALETTE;

export const NOON_PALETTE: Palette = {
  ...MORNING_PALETTE,
  skyTop: SCENES.day.sky[0],
  skyBottom: SCENES.day.sky[1],
  farHill: SCENES.day.farHill,
  nearHill: SCENES.day.nearHill,
  foliage: '#41AE86',
  grass: '#7ACF9A',
};

export const SUNSET_PALETTE: Palette = {
  ...MORNING_PALETTE,
  skyTop: '#DCCBFF',
  skyBottom: '#FFD3B3',
  light: '#FF9678',
  cloud: '#FFF1EC',
};

export const NIGHT_PALETTE: Palette = {
  skyTop: SCENES.night.sky[0],
  skyBottom: SCENES.night.sky[1],
  light: '#E9E6FF',
  star: '#E9E6FF',
  cloud: '#45437A',
  farHill: SCENES.night.farHill,
  nearHill: SCENES.night.nearHill,
  foliage: '#2A7A69',
  trunk: '#16343C',
  path: '#4C6A7C',
  grass: '#164A46',
  petal: '#7C74B8',
};
