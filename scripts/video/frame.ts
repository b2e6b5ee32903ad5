import { Resvg } from '@resvg/resvg-js';
import { renderCaptions } from './captions';
import { renderEndCard } from './endCard';
import { renderMascot } from './mascot';
import { renderProgressCard } from './progressCard';
import { renderScenery } from './scenery';
import { HEIGHT, WIDTH } from './theme';

/** Ordered from back to front. */
const LAYERS = [renderScenery, renderProgressCard, renderEndCard, renderMascot, renderCaptions];

/** Returns the frame at `time` as a PNG. */
export function renderFrame(time: number): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${LAYERS.map(renderLayer => renderLayer(time)).join('')}</svg>`;
  const font = { fontDirs: ['src/assets/fonts'], loadSystemFonts: false };
  return new Resvg(svg, { font }).render().asPng();
}
