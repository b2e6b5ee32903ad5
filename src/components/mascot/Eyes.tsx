import type { ReactElement } from 'react';
import { Circle, Ellipse, G } from 'react-native-svg';
import type { MascotStage } from '../../domain/mascot';
import { ART_COLORS } from './poses';
import { Stroke } from './Stroke';

function OpenEye({ x, radius }: { x: number; radius: number }): ReactElement {
  return (
    <G>
      <Ellipse cx={x} cy={6} rx={radius} ry={radius * 1.2} fill={ART_COLORS.outline} />
      <Circle
        cx={x + radius * 0.32}
        cy={6 - radius * 0.45}
        r={radius * 0.38}
        fill={ART_COLORS.highlight}
      />
    </G>
  );
}

function OpenEyes({ radius }: { radius: number }): ReactElement {
  return (
    <G>
      <OpenEye x={-15} radius={radius} />
      <OpenEye x={22} radius={radius} />
    </G>
  );
}

/** Drawn in the coordinates of the head. */
export const EYES: Record<MascotStage, ReactElement> = {
  cheerful: <OpenEyes radius={6.5} />,
  nudge: (
    <G>
      <OpenEye x={-15} radius={6.5} />
      <Stroke path="M15 7q7-7 14 0" />
    </G>
  ),
  worried: <OpenEyes radius={6.5} />,
  pleading: (
    <G>
      <OpenEyes radius={9} />
      <Circle cx={-18} cy={11} r={1.8} fill={ART_COLORS.highlight} />
      <Circle cx={19} cy={11} r={1.8} fill={ART_COLORS.highlight} />
      <Stroke path="M-23 16q8 5 16 0M14 16q8 5 16 0" color={ART_COLORS.tear} />
    </G>
  ),
  determined: <OpenEyes radius={7.5} />,
  celebrating: <Stroke path="M-23 8q8-12 16 0M14 8q8-12 16 0" width={4.2} />,
};
