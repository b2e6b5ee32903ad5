import sumBy from 'lodash/sumBy';
import { easeOutBack, getProgress, sampleParabola } from './animation';
import { renderGroup, renderText } from './svg';
import { CENTER_X, COLORS } from './theme';
import { BEAT, WALKS, type Meal, type Walk } from './timeline';

const STEPS_PER_MINUTE = 100;
const MINUTES_PER_WALK = 10;
const RING_RADIUS = 44;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

/** Path data for a cup, an apple and a bowl, each centred on the origin. */
const MEAL_ICONS: Record<Meal, string> = {
  breakfast: 'M-17-6h28v14q0 10-10 10h-8q-10 0-10-10zM11-3h4a6.5 6.5 0 0 1 0 13h-4M-9-20v6M3-20v6',
  lunch: 'M0-8c-22-10-23 20-7 27q4 1 7-1q3 2 7 1c16-7 15-37-7-27q-1-10 7-13',
  dinner: 'M-21-1h42q-1 13-12 17v3h-18v-3q-11-4-12-17zM-10-16v6M0-20v10M10-16v6',
};

function getWalkProgress(time: number, walk: Walk): number {
  return getProgress(time, walk.startTime, walk.endTime - walk.startTime);
}

function renderRing(progress: number, meal: Meal): string {
  if (progress === 1) {
    return `<circle r="${RING_RADIUS + 5}" fill="${COLORS.met}"/>
      <path d="M-19 1l13 13l25-27" stroke="${COLORS.white}" stroke-width="10"/>`;
  }
  const hasStarted = progress > 0;
  const iconColor = hasStarted ? COLORS.primary : COLORS.secondaryText;

  return `<circle r="${RING_RADIUS}" stroke="${COLORS.track}" stroke-width="10"/>
    <circle r="${RING_RADIUS}" stroke="${hasStarted ? COLORS.ring : 'none'}" stroke-width="10"
      stroke-dasharray="${progress * RING_CIRCUMFERENCE} ${RING_CIRCUMFERENCE}" transform="rotate(-90)"/>
    <path d="${MEAL_ICONS[meal]}" stroke="${iconColor}" stroke-width="4.5"/>`;
}

export function renderProgressCard(time: number): string {
  const cardScale = easeOutBack(getProgress(time, WALKS[0].startTime - BEAT, BEAT));
  const minutes = sumBy(WALKS, walk => Math.floor(MINUTES_PER_WALK * getWalkProgress(time, walk)));
  const stepCount = (minutes * STEPS_PER_MINUTE).toLocaleString('en-US');
  const rings = WALKS.map((walk, index) => {
    const ringScale = 1 + 0.18 * sampleParabola(getProgress(time, walk.endTime, 0.3));
    return renderGroup(
      `translate(${334 + 114 * index} 72) scale(${ringScale})`,
      renderRing(getWalkProgress(time, walk), walk.meal),
    );
  });

  return renderGroup(
    `translate(${CENTER_X} 1074) scale(${cardScale}) translate(-320 -72)`,
    `<rect width="640" height="144" rx="38" fill="${COLORS.white}"/>`,
    renderText(stepCount, 146, 80, { size: 72, weight: 900, color: COLORS.text }),
    renderText('steps', 146, 120, { size: 32, weight: 800, color: COLORS.secondaryText }),
    `<g fill="none" stroke-linecap="round" stroke-linejoin="round">${rings.join('')}</g>`,
  );
}
