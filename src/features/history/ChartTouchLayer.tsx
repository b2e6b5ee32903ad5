import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { describeDay } from '../../components/describeDay';
import type { LocalDate } from '../../domain/localDate';
import type { PeriodDay } from '../../domain/statistics';
import { useServices } from '../../services/ServicesContext';

interface ChartTouchLayerProps {
  days: PeriodDay[];
  columnWidth: number;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

/** Covers the plot with one button per day. A horizontal drag moves the selection. */
export function ChartTouchLayer(props: ChartTouchLayerProps): ReactElement {
  const { days, columnWidth, selectedDate, onSelect } = props;
  const { t } = useTranslation();
  const { triggerHaptic } = useServices();

  function selectColumn(index: number): void {
    const record = days[index]?.record;
    if (record && record.date !== selectedDate) {
      triggerHaptic('selection');
      onSelect(record.date);
    }
  }

  const dragGesture = usePanGesture({
    testID: 'chart-drag',
    runOnJS: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onUpdate: event => selectColumn(Math.floor(event.x / columnWidth)),
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {days.map(({ date, record }, index) =>
          record === null ? (
            <View key={date} style={styles.column} />
          ) : (
            <Pressable
              key={date}
              role="button"
              aria-label={describeDay(t, record)}
              aria-selected={date === selectedDate}
              onPress={() => selectColumn(index)}
              style={styles.column}
            />
          ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
