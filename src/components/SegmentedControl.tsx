import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useServices } from '../services/ServicesContext';
import { MIN_TOUCH_SIZE, RADII } from '../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: NoInfer<Value>;
  formatValue(value: Value): string;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  formatValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { triggerHaptic } = useServices();

  function selectValue(value: Value): void {
    triggerHaptic('selection');
    onChange(value);
  }

  return (
    <Track role="radiogroup" aria-label={label}>
      {values.map(value => (
        <Segment
          key={value}
          role="radio"
          aria-label={formatValue(value)}
          aria-checked={value === selectedValue}
          onPress={() => selectValue(value)}
          $isSelected={value === selectedValue}
        >
          <Text
            variant="bodyBold"
            color={value === selectedValue ? 'text' : 'secondaryText'}
            align="center"
            hasLimitedScale
          >
            {formatValue(value)}
          </Text>
        </Segment>
      ))}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  min-height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
  border: 3px solid ${({ theme }) => theme.colors.track};
  border-radius: ${RADII.control}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'card' : 'track']};
`;
