import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import type { MascotStage } from '../../domain/mascot';
import { ART_COLORS } from './poses';
import { Stroke } from './Stroke';

const SPARKLE_PATH = 'M0-10q1.5 8.5 10 10q-8.5 1.5-10 10q-1.5-8.5-10-10q8.5-1.5 10-10z';

const SPARKLES = [
  { transform: 'translate(26 62) scale(1.3)', fill: ART_COLORS.gold },
  { transform: 'translate(116 22) scale(0.9)', fill: ART_COLORS.teal },
  { transform: 'translate(226 140)', fill: ART_COLORS.violet },
  { transform: 'translate(220 26) scale(0.8)', fill: ART_COLORS.coral },
];

/** The shadow and the effects, which stay still while the body moves. */
export function Backdrop({ stage }: { stage: MascotStage }): ReactElement {
  const isCelebrating = stage === 'celebrating';
  return (
    <G>
      <Ellipse
        cx={108}
        cy={206}
        rx={isCelebrating ? 56 : 84}
        ry={7}
        fill={ART_COLORS.outline}
        opacity={0.12}
      />
      {stage === 'determined' && (
        <Stroke path="M4 112h18M10 96h22M2 128h12" color={ART_COLORS.water} width={4} />
      )}
      {isCelebrating &&
        SPARKLES.map(sparkle => <Path key={sparkle.fill} d={SPARKLE_PATH} {...sparkle} />)}
    </G>
  );
}
