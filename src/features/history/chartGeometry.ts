import type { PeriodDay } from '../../domain/statistics';

export const PLOT_HEIGHT = 148;

/** Room above the tallest bar for a check mark, and below the bars for the selection highlight. */
const TOP_PADDING = 14;
export const BASELINE_Y = PLOT_HEIGHT - 4;

export interface ChartGeometry {
  columnWidth: number;
  barWidth: number;
  getY(steps: number): number;
}

export function createChartGeometry(days: PeriodDay[], plotWidth: number): ChartGeometry {
  const maxSteps = Math.max(
    1,
    ...days.flatMap(({ record }) => (record ? [record.steps, record.quota] : [])),
  );
  const columnWidth = plotWidth / days.length;
  return {
    columnWidth,
    barWidth: columnWidth * 0.7,
    getY: steps => BASELINE_Y - (steps / maxSteps) * (BASELINE_Y - TOP_PADDING),
  };
}

/** Returns a stepped line through each day's own quota. It starts at the first day that has one. */
export function createQuotaPath(days: PeriodDay[], { columnWidth, getY }: ChartGeometry): string {
  const segments = days.flatMap(({ record }, index) =>
    record ? `${index * columnWidth} ${getY(record.quota)}h${columnWidth}` : [],
  );
  return segments.length === 0 ? '' : `M${segments.join('L')}`;
}
