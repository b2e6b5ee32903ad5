import type { ReactElement } from 'react';
import NativeLinearGradient from 'react-native-linear-gradient';
import type { LinearGradientProps } from '../services/nativeViews';

/** Narrows the library's props, because a class component's type is invariant in them. */
export function LinearGradient(props: LinearGradientProps): ReactElement {
  return <NativeLinearGradient {...props} />;
}
