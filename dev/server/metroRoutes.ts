import { FONTS } from '../../src/theme/typography';

const ENTRY_POINTS = ['/dev/phone/main', '/dev/panel/main'];

export const BUNDLE_PATHS = ENTRY_POINTS.map(entryPoint => `${entryPoint}.bundle`);

const SOURCE_MAP_PATHS = ENTRY_POINTS.map(entryPoint => `${entryPoint}.map`);

/** Maps each public path to its Metro URL. Metro alone would serve any file of the project. */
export const METRO_ROUTES = new Map<string, string>([
  ['/', '/assets/dev/pages/panel.html'],
  ['/panel.css', '/assets/dev/pages/panel.css'],
  ['/controls.css', '/assets/dev/pages/controls.css'],
  ['/phone', '/assets/dev/pages/phone.html'],
  ['/phone.css', '/assets/dev/pages/phone.css'],
  ['/fonts.css', '/assets/dev/pages/fonts.css'],
  ['/mascot.svg', '/assets/art/mascot/nudge.svg'],
  ['/walking-tip.mp4', '/assets/src/assets/video/walking-tip.mp4'],
  ...Object.values(FONTS).map(
    font => [`/fonts/${font}.ttf`, `/assets/src/assets/fonts/${font}.ttf`] as const,
  ),
  ...[...BUNDLE_PATHS, ...SOURCE_MAP_PATHS].map(path => [path, `${path}?platform=web`] as const),
]);
