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
  white: '#FFFFFF',
  text: '#0B1220',
  secondaryText: '#566379',
  primary: '#0065BF',
  ring: '#0099FF',
  track: '#E6EDF6',
  met: '#0FA896',
  gold: '#FFD66B',
} as const;

export const CELEBRATION_GRADIENT = ['#4B3FD6', '#0065BF', '#07796B'];
export const CONFETTI_COLORS = ['#FF9E9E', '#FFD66B', '#8DE8B0', '#FFFFFF', '#CDB0FF'];

export const MORNING_PALETTE = {
  skyTop: '#FFD9BF',
  skyBottom: '#FFF3DD',
  light: '#FFC94D',
  star: 'none',
  cloud: '#FFFFFF',
  farHill: '#D5E6B4',
  nearHill: '#B6DA9F',
  foliage: '#58AB7A',
  trunk: '#B08D6A',
  path: '#FFF0CF',
  grass: '#93CB8B',
  petal: '#FFD9DF',
};

export type Palette = typeof MORNING_PALETTE;

export const NOON_PALETTE: Palette = {
  ...MORNING_PALETTE,
  skyTop: '#BFE6FF',
  skyBottom: '#EAF8FF',
  farHill: '#BDEBCB',
  nearHill: '#9BDDB0',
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
  skyTop: '#141B3D',
  skyBottom: '#33305F',
  light: '#E9E6FF',
  star: '#E9E6FF',
  cloud: '#45437A',
  farHill: '#1F4450',
  nearHill: '#1B5A52',
  foliage: '#2A7A69',
  trunk: '#16343C',
  path: '#4C6A7C',
  grass: '#164A46',
  petal: '#7C74B8',
};
