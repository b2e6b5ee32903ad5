import { easeOutBack, getProgress } from './animation';
import { renderText, type TextStyle } from './svg';
import { CENTER_X, COLORS } from './theme';
import { BEAT, END_CARD_TIME, SUMMARY_TIME, WALKS } from './timeline';

interface Caption {
  startTime: number;
  endTime: number;
  lines: { text: string; y: number; style: TextStyle }[];
}

const LINE_DELAY = 0.1;
const FADE_DURATION = 0.1;
const SLIDE_DURATION = 0.4;

const BODY: TextStyle = { size: 62, weight: 800, color: COLORS.text };
const EMPHASIS: TextStyle = { size: 108, weight: 900, color: COLORS.primary };
const INVERSE_BODY: TextStyle = { ...BODY, color: COLORS.white };

// The player's controls cover y < 192 and y > 1152.
const CAPTIONS: Caption[] = [
  {
    // A negative startTime makes the title visible in the first frame.
    startTime: -LINE_DELAY,
    endTime: WALKS[0].startTime,
    lines: [
      { text: 'Tuck’s walking tip', y: 240, style: { ...EMPHASIS, size: 36 } },
      { text: 'A 10-minute walk', y: 324, style: BODY },
      { text: 'is about', y: 394, style: BODY },
      { text: '1,000 steps', y: 506, style: EMPHASIS },
    ],
  },
  {
    startTime: WALKS[0].startTime,
    endTime: SUMMARY_TIME,
    lines: [{ text: 'Take one after', y: 324, style: BODY }],
  },
  ...WALKS.map(({ meal, startTime }) => ({
    startTime,
    endTime: startTime + 4 * BEAT,
    lines: [{ text: meal, y: 450, style: { ...EMPHASIS, size: 124 } }],
  })),
  {
    startTime: SUMMARY_TIME,
    endTime: END_CARD_TIME + FADE_DURATION,
    lines: [
      { text: 'That adds about', y: 304, style: INVERSE_BODY },
      { text: '3,000 steps', y: 414, style: { ...EMPHASIS, color: COLORS.gold } },
      { text: 'a day!', y: 496, style: INVERSE_BODY },
    ],
  },
  {
    startTime: END_CARD_TIME + BEAT,
    endTime: Infinity,
    lines: [
      { text: 'Trundle', y: 380, style: { ...EMPHASIS, size: 150, color: COLORS.white } },
      { text: 'Small steps, lighter shell.', y: 460, style: { ...INVERSE_BODY, size: 46 } },
    ],
  },
];

function renderCaption({ startTime, endTime, lines }: Caption, time: number): string[] {
  const fadeOut = getProgress(time, endTime - FADE_DURATION, FADE_DURATION);

  return lines.map(({ text, y, style }, index) => {
    const lineStartTime = startTime + index * LINE_DELAY;
    const opacity = getProgress(time, lineStartTime, FADE_DURATION) * (1 - fadeOut);
    const slide = easeOutBack(getProgress(time, lineStartTime, SLIDE_DURATION));
    const offsetY = Math.round(36 * (1 - slide));
    return `<g fill-opacity="${opacity}">${renderText(text, CENTER_X, y + offsetY, style)}</g>`;
  });
}

export function renderCaptions(time: number): string {
  return CAPTIONS.filter(({ startTime, endTime }) => time >= startTime && time < endTime)
    .flatMap(caption => renderCaption(caption, time))
    .join('');
}
