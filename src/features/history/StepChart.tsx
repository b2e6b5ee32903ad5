import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { Row } from '../../components/Flex';
import { SvgGradient } from '../../components/SvgGradient';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import type { LocalDate } from '../../domain/localDate';
import type { PeriodDay } from '../../domain/statistics';
import { GRADIENTS } from '../../theme/colors';
import { AxisText } from './AxisText';
import { ChartBar } from './ChartBar';
import { BASELINE_Y, createChartGeometry, createQuotaPath, PLOT_HEIGHT } from './chartGeometry';
import { ChartTouchLayer } from './ChartTouchLayer';
import { DateAxis } from './DateAxis';

const STEP_AXIS_WIDTH = 30;

interface StepChartProps {
  days: PeriodDay[];
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function StepChart({ days, today, selectedDate, onSelect }: StepChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, onLayout } = useLayoutWidth();
  const geometry = createChartGeometry(days, width);
  const { columnWidth, getY } = geometry;
  const latestQuota = days.at(-1)?.record?.quota ?? 0;

  return (
    <Container>
      <View testID="step-chart" onLayout={onLayout}>
        <Svg width={width} height={PLOT_HEIGHT}>
          <SvgGradient id={gradientId} colors={GRADIENTS.met} direction="up" />
          <Rect
            x={days.findIndex(day => day.date === selectedDate) * columnWidth}
            width={columnWidth}
            height={PLOT_HEIGHT}
            rx={Math.min(11, columnWidth / 2)}
            fill={colors.primaryTint}
          />
          <Path d={`M0 ${BASELINE_Y + 0.5}h${width}`} stroke={colors.border} />
          {days.map(
            ({ record }, index) =>
              record && (
                // Keyed by distance from the period's end, so a bar grows from its previous height.
                <ChartBar
                  key={days.length - index}
                  record={record}
                  index={index}
                  geometry={geometry}
                  metFill={`url(#${gradientId})`}
                />
              ),
          )}
          <Path
            d={createQuotaPath(days, geometry)}
            fill="none"
            stroke={colors.secondaryText}
            strokeWidth={1.3}
            strokeDasharray="4 4"
          />
        </Svg>
        <StepLabel aria-hidden style={{ top: getY(latestQuota) }}>
          <AxisText>{t('history.axisThousands', { thousands: latestQuota / 1000 })}</AxisText>
        </StepLabel>
        <StepLabel aria-hidden style={{ top: BASELINE_Y }}>
          <AxisText>{0}</AxisText>
        </StepLabel>
        <ChartTouchLayer
          days={days}
          columnWidth={columnWidth}
          selectedDate={selectedDate}
          onSelect={onSelect}
        />
      </View>
      <DateAxis dates={days.map(day => day.date)} today={today} />
    </Container>
  );
}

const Container = styled.View`
  gap: 4px;
  margin-right: ${STEP_AXIS_WIDTH}px;
`;

const StepLabel = styled(Row)`
  position: absolute;
  left: 100%;
  width: 48px;
  height: 20px;
  margin-top: -10px;
  padding-left: 6px;
`;
