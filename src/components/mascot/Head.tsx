import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import type { MascotStage } from '../../domain/mascot';
import { ART_COLORS } from './poses';
import { Stroke } from './Stroke';

function OpenMouth({ depth }: { depth: number }): ReactElement {
  return (
    <G>
      <Path
        d={`M-7 18h22q0 ${depth} -11 ${depth}t-11 -${depth}z`}
        fill={ART_COLORS.outline}
        stroke={ART_COLORS.outline}
        strokeWidth={2}
      />
      <Ellipse cx={4} cy={14.5 + depth} rx={6} ry={3.5} fill={ART_COLORS.tongue} />
    </G>
  );
}

const EXPRESSIONS: Record<MascotStage, ReactElement> = {
  cheerful: <OpenMouth depth={11} />,
  nudge: <Stroke path="M-5 21q10 8 19-2" />,
  worried: (
    <G>
      <Stroke path="M-24 -6l13-4M31 -6l-13-4" width={3} />
      <Stroke path="M-5 25q4.5-5 9-1.5t9-1" />
      <Path d="M52 -26q8 11 8 15a8 8 0 0 1-16 0q0-4 8-15z" fill={ART_COLORS.water} />
    </G>
  ),
  pleading: (
    <G>
      <Stroke path="M-26 -7l12-4M33 -7l-12-4" width={3} />
      <Stroke path="M-2 28q6-7 12 0" />
    </G>
  ),
  determined: (
    <G>
      <Stroke path="M-23 -7q7-4 14-1M30 -7q-7-4-14-1" />
      <OpenMouth depth={14} />
    </G>
  ),
  celebrating: <OpenMouth depth={16} />,
};

/** The head without its eyes, centred on the origin. */
export function Head({ stage }: { stage: MascotStage }): ReactElement {
  return (
    <G strokeLinejoin="round">
      <Path
        d="M-40 -18q-14-14-24-8q6 12 24 12zM-40 -15q-16-2-21 8q12 4 22-4z"
        fill={ART_COLORS.coralShade}
      />
      <Path
        d="M-46 4c0-30 19-48 47-48s47 18 47 48c0 25-20 38-47 38s-47-13-47-38z"
        fill={ART_COLORS.skin}
      />
      <Path
        d="M-37 -27q38-13 76 0q5 6 6 13q-44-13-88 0q1-7 6-13z"
        fill={ART_COLORS.coral}
        stroke={ART_COLORS.coral}
        strokeWidth={2}
      />
      <Stroke path="M-39 -21q40-12.5 80 0" color={ART_COLORS.highlight} width={2.5} />
      <Ellipse cx={-28} cy={20} rx={7.5} ry={5} fill={ART_COLORS.cheek} />
      <Ellipse cx={34} cy={20} rx={7} ry={5} fill={ART_COLORS.cheek} />
      {EXPRESSIONS[stage]}
    </G>
  );
}
