import type { ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

const VECTORS = {
  down: { x1: 0, y1: 0, x2: 0, y2: 1 },
  up: { x1: 0, y1: 1, x2: 0, y2: 0 },
  left: { x1: 1, y1: 0, x2: 0, y2: 0 },
  diagonal: { x1: 0, y1: 0, x2: 1, y2: 1 },
};

interface SvgGradientProps {
  id: string;
  colors: string[];
  direction: keyof typeof VECTORS;
  opacities?: number[];
}

/** Defines a gradient with evenly spaced stops, for use as `url(#id)`. */
export function SvgGradient({ id, colors, direction, opacities }: SvgGradientProps): ReactElement {
  return (
    <Defs>
      <LinearGradient id={id} {...VECTORS[direction]}>
        {colors.map((color, index) => (
          <Stop
            key={index}
            offset={index / (colors.length - 1)}
            stopColor={color}
            stopOpacity={opacities?.[index] ?? 1}
          />
        ))}
      </LinearGradient>
    </Defs>
  );
}
