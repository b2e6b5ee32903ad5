import uniqueId from 'lodash/uniqueId';
import { easeInOut } from './animation';
import { HEIGHT, WIDTH } from './theme';

export interface Point {
  x: number;
  y: number;
}

export type Instance = [x: number, y: number, scale: number];

export interface TextStyle {
  size: number;
  color: string;
  weight: 800 | 900;
}

export function renderGroup(transform: string, ...children: string[]): string {
  return `<g transform="${transform}">${children.join('')}</g>`;
}

/** Centres `text` on `x`, with its baseline at `y`. */
export function renderText(text: string, x: number, y: number, style: TextStyle): string {
  return `<text x="${x}" y="${y}" text-anchor="middle" font-family="Nunito"
    font-size="${style.size}" font-weight="${style.weight}" fill="${style.color}">${text}</text>`;
}

export function renderInstances(instances: Instance[], markup: string): string {
  return instances
    .map(([x, y, scale]) => renderGroup(`translate(${x} ${y}) scale(${scale})`, markup))
    .join('');
}

export function renderGradientBackground(colors: string[], height: number): string {
  const id = uniqueId('gradient');
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="${WIDTH}" height="${height}" fill="url(#${id})"/>`;
}

/** Clips `children` to a circle that covers the frame at `progress` 1. */
export function renderIrisWipe({ x, y }: Point, progress: number, ...children: string[]): string {
  if (progress === 0) {
    return '';
  }
  const id = uniqueId('clip');
  const radius = easeInOut(progress) * Math.hypot(Math.max(x, WIDTH - x), Math.max(y, HEIGHT - y));
  return `<clipPath id="${id}"><circle cx="${x}" cy="${y}" r="${radius}"/></clipPath>
    <g clip-path="url(#${id})">${children.join('')}</g>`;
}
