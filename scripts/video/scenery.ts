import { easeInOut, getProgress } from './animation';
import { renderLandscape } from './landscape';
import {
  renderGradientBackground,
  renderGroup,
  renderInstances,
  renderIrisWipe,
  type Instance,
  type Point,
} from './svg';
import {
  MORNING_PALETTE,
  NIGHT_PALETTE,
  NOON_PALETTE,
  SUNSET_PALETTE,
  type Palette,
} from './theme';
import { SUMMARY_TIME, WALKS } from './timeline';

interface Scene {
  startTime: number;
  palette: Palette;
  /** The initial centre of the sun or moon, and the origin of the wipe. */
  lightPosition: Point;
  /** Pixels per second. */
  lightVelocity: Point;
}

// Scenes change by wipe because a full-frame crossfade shows macroblocks at this bit rate.
const WIPE_DURATION = 0.6;
const SKY_HEIGHT = 760;

/** Pixels per second. */
const CLOUD_SPEED = 30;

const SCENES: Scene[] = [
  {
    startTime: -WIPE_DURATION,
    palette: MORNING_PALETTE,
    lightPosition: { x: 110, y: 700 },
    lightVelocity: { x: 0, y: -15 },
  },
  {
    startTime: WALKS[1].startTime,
    palette: NOON_PALETTE,
    lightPosition: { x: 334, y: 160 },
    lightVelocity: { x: 30, y: 0 },
  },
  {
    startTime: WALKS[2].startTime,
    palette: SUNSET_PALETTE,
    lightPosition: { x: 630, y: 560 },
    lightVelocity: { x: 0, y: 30 },
  },
  {
    startTime: SUMMARY_TIME,
    palette: NIGHT_PALETTE,
    lightPosition: { x: 110, y: 600 },
    lightVelocity: { x: 0, y: -15 },
  },
];

const CLOUDS: Instance[] = [
  [150, 150, 0.9],
  [620, 610, 1],
  [760, 130, 1.15],
];
const STARS: Instance[] = [
  [60, 230, 4],
  [170, 110, 3],
  [290, 190, 3],
  [600, 80, 4],
  [660, 220, 3],
  [440, 580, 3],
  [570, 530, 4],
  [670, 610, 3],
];

function getWipeProgress(scene: Scene, time: number): number {
  return getProgress(time, scene.startTime - WIPE_DURATION / 3, WIPE_DURATION);
}

function renderScene(scene: Scene, time: number): string {
  const { startTime, palette, lightPosition, lightVelocity } = scene;
  const progress = getWipeProgress(scene, time);
  const lightX = lightPosition.x + lightVelocity.x * (time - startTime);
  const lightY = lightPosition.y + lightVelocity.y * (time - startTime);

  return renderIrisWipe(
    lightPosition,
    progress,
    renderGradientBackground([palette.skyTop, palette.skyBottom], SKY_HEIGHT),
    renderInstances(STARS, `<circle r="1" fill="${palette.star}"/>`),
    `<circle cx="${lightX}" cy="${lightY}" r="${56 * easeInOut(progress)}" fill="${palette.light}"/>`,
    renderGroup(
      `translate(${-CLOUD_SPEED * time})`,
      renderInstances(
        CLOUDS,
        `<g fill="${palette.cloud}"><rect x="-75" y="-18" width="150" height="40" rx="20"/>
          <circle cx="-18" cy="-18" r="32"/><circle cx="24" cy="-12" r="23"/></g>`,
      ),
    ),
    renderLandscape(time, palette),
  );
}

export function renderScenery(time: number): string {
  const firstVisibleIndex = SCENES.findLastIndex(scene => getWipeProgress(scene, time) === 1);
  return SCENES.slice(firstVisibleIndex)
    .map(scene => renderScene(scene, time))
    .join('');
}
