import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

/** Small secondary text. */
export function Hint(props: TextProps): ReactElement {
  return <Text variant="caption" color="secondaryText" {...props} />;
}
