import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useEasedValue } from '../../components/useEasedValue';
import { getDayStatus } from '../../domain/dayRecords';
import type { DayRecord } from '../../domain/model';
import { GRADIENTS } from '../../theme/colors';
import { BASELINE_Y, type ChartGeometry } from './chartGeometry';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const AnimatedPath = Animated.createAnimatedComponent(Path);

const GROW_DURATION_MS = 600;
const MIN_BAR_HEIGHT = 3;
const MIN_WIDTH_FOR_INNER_CHECK = 11;

interface ChartBarProps {
  record: DayRecord;
  index: number;
  geometry: ChartGeometry;
  metFill: string;
}

export function ChartBar({ record, index, geometry, metFill }: ChartBarProps): ReactElement {
  const { colors } = useTheme();
  const { columnWidth, barWidth, getY } = geometry;
  const status = getDayStatus(record);
  const centerX = (index + 0.5) * columnWidth;
  const isCheckInside = barWidth >= MIN_WIDTH_FOR_INNER_CHECK;
  const checkUnit = Math.max(1.7, Math.min(3.2, barWidth / 6));

  // A day without data is an empty outline as tall as its quota.
  const targetY = getY(status === 'noData' ? record.quota : record.steps);
  const height = useEasedValue(Math.max(MIN_BAR_HEIGHT, BASELINE_Y - targetY), GROW_DURATION_MS);
  const barProps = useAnimatedProps(() => ({ y: BASELINE_Y - height.get(), height: height.get() }));
  const checkProps = useAnimatedProps(() => {
    const y = BASELINE_Y - height.get() + (isCheckInside ? 4 * checkUnit : -6);
    return {
      d: `M${centerX - 1.5 * checkUnit} ${y}l${checkUnit} ${checkUnit}l${2 * checkUnit} ${-2 * checkUnit}`,
    };
  });

  const paint = {
    met: { fill: metFill },
    missed: { fill: colors.unmetBar },
    pending: { fill: GRADIENTS.progress[0] },
    noData: { fill: 'none', stroke: colors.unmetBar, strokeWidth: 1.5, strokeDasharray: '3 3' },
  }[status];

  return (
    <>
      <AnimatedRect
        x={centerX - barWidth / 2}
        width={barWidth}
        rx={Math.min(8, barWidth * 0.42)}
        animatedProps={barProps}
        {...paint}
      />
      {record.met && (
        <AnimatedPath
          testID="met-check"
          fill="none"
          stroke={isCheckInside ? colors.onBadge : colors.met}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
          animatedProps={checkProps}
        />
      )}
    </>
  );
}
