import { readFileSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';

/** An SVG file, centered on a square canvas. Lengths are fractions of the canvas side. */
export interface Layer {
  svgPath: string;
  scale: number;
  offsetX?: number;
  offsetY?: number;
}

function embedLayer({ svgPath, scale, offsetX = 0, offsetY = 0 }: Layer, sizePx: number): string {
  const side = scale * sizePx;
  const x = (sizePx - side) / 2 + offsetX * sizePx;
  const y = (sizePx - side) / 2 + offsetY * sizePx;
  const content = readFileSync(svgPath, 'utf8');

  return `<svg x="${x}" y="${y}" width="${side}" height="${side}">${content}</svg>`;
}

/** Draws `layers`, bottom first, on a transparent canvas of `sizePx` by `sizePx`. */
export function renderLayers(layers: Layer[], sizePx: number): Sharp {
  const content = layers.map(layer => embedLayer(layer, sizePx)).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">${content}</svg>`;

  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}
