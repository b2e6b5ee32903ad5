import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../components/Text';

export function AxisText(props: TextProps): ReactElement {
  return <Text variant="smallBold" color="secondaryText" hasLimitedScale {...props} />;
}
