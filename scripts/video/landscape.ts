import range from 'lodash/range';
import { sampleSine } from './animation';
import { renderGroup, renderInstances } from './svg';
import { COLORS, GROUND_SPEED, GROUND_Y, HEIGHT, WIDTH, type Palette } from './theme';
import { DURATION } from './timeline';

const LAYER_WIDTH = WIDTH + 1.5 * GROUND_SPEED * DURATION;
const PATH_TOP_Y = GROUND_Y - 110;
const PATH_HEIGHT = 144;
const TREE_POSITIONS = [70, 150, 470, 790, 870, 1390, 1470];

function getFarHillY(x: number): number {
  return 722 - 30 * sampleSine(x - 160, 700);
}

function getNearHillY(x: number): number {
  return 786 - 18 * sampleSine(x + 60, 820);
}

function getHedgeY(x: number): number {
  return 1200 - 30 * Math.abs(sampleSine(x, 240)) - 14 * sampleSine(x, 530);
}

function renderContour(getY: (x: number) => number, color: string): string {
  const points = range(0, LAYER_WIDTH, 5).map(x => `${x} ${getY(x)}`);
  return `<path d="M0 ${HEIGHT}L${points.join(' ')}V${HEIGHT}z" fill="${color}"/>`;
}

function renderTrees(palette: Palette): string {
  return renderInstances(
    TREE_POSITIONS.map((x, index) => [x, getNearHillY(x) + 16, index % 2 === 0 ? 1 : 0.7]),
    `<rect x="-6" y="-40" width="12" height="44" rx="5" fill="${palette.trunk}"/>
      <rect x="-32" y="-118" width="64" height="92" rx="32" fill="${palette.foliage}"/>`,
  );
}

function renderGround(palette: Palette): string {
  const positions = range(40, LAYER_WIDTH, 170);
  const pebbles = renderInstances(
    positions.map((x, index) => [x, PATH_TOP_Y + 24 + ((index * 67) % 100), 1 - (index % 3) / 6]),
    `<ellipse rx="13" ry="5" fill="${palette.trunk}" fill-opacity=".4"/>`,
  );
  const petals = range(0, 360, 72).map(
    angle => `<circle cy="-11" r="8" transform="rotate(${angle})" fill="${palette.petal}"/>`,
  );
  const flowers = renderInstances(
    positions.map((x, index) => [x + 50, 1034 + ((index * 53) % 84), 1 - (index % 3) / 8]),
    `${petals.join('')}<circle r="7" fill="${COLORS.gold}"/>`,
  );

  return `<rect y="${GROUND_Y}" width="${LAYER_WIDTH}" height="${HEIGHT}" fill="${palette.grass}"/>
    <rect y="${PATH_TOP_Y}" width="${LAYER_WIDTH}" height="${PATH_HEIGHT}" fill="${palette.path}"/>
    ${pebbles}${flowers}`;
}

export function renderLandscape(time: number, palette: Palette): string {
  const layers: [parallaxFactor: number, markup: string][] = [
    [0.25, renderContour(getFarHillY, palette.farHill)],
    [0.5, renderContour(getNearHillY, palette.nearHill) + renderTrees(palette)],
    [1, renderGround(palette)],
    [1.5, renderContour(getHedgeY, palette.foliage)],
  ];
  return layers
    .map(([factor, markup]) => renderGroup(`translate(${-factor * GROUND_SPEED * time})`, markup))
    .join('');
}
