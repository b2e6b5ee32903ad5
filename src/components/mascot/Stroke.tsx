import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { ART_COLORS } from './poses';

interface StrokeProps {
  path: string;
  color?: string;
  width?: number;
}

export function Stroke({
  path,
  color = ART_COLORS.outline,
  width = 3.6,
}: StrokeProps): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
