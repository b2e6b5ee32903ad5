import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { ART_COLORS, type Pose } from './poses';

const NEAR_LEG_COLORS = { skin: ART_COLORS.skin, shoe: ART_COLORS.coral, sole: ART_COLORS.sole };
const FAR_LEG_COLORS = {
  skin: ART_COLORS.skinShade,
  shoe: ART_COLORS.coralShade,
  sole: ART_COLORS.soleShade,
};

interface LegProps {
  x: number;
  angle: number;
  colors: typeof NEAR_LEG_COLORS;
}

function Leg({ x, angle, colors }: LegProps): ReactElement {
  return (
    <G transform={`translate(${x} 164) rotate(${angle})`}>
      <Rect x={-12} y={-4} width={24} height={32} rx={11} fill={colors.skin} />
      <Path d="M-14 24q0-4 4-4h16q3 0 5 3l7 3q4 2 4 7v2h-36z" fill={colors.shoe} />
      <Path d="M7 24l-3 4M12 26l-3 4" stroke={ART_COLORS.highlight} strokeWidth={2} />
      <Rect x={-15} y={33} width={38} height={7} rx={3.5} fill={colors.sole} />
    </G>
  );
}

function Shell(): ReactElement {
  return (
    <G>
      <Path d="M26 162c0-46 26-72 64-72s64 26 64 72z" fill={ART_COLORS.shell} />
      <G fill={ART_COLORS.shellPlate} stroke={ART_COLORS.shellPlate} strokeWidth={6}>
        <Path d="M79 121h22l9 15l-9 15h-22l-9-15zM74 102q16-5 32 0l-5 8h-22z" />
        <Path d="M63 107l6 9l-9 15h-16q6-16 19-24zM117 107l-6 9l9 15h16q-6-16-19-24z" />
        <Path d="M40 142h20l6 9h-28zM140 142h-20l-6 9h28z" />
      </G>
      <Rect x={20} y={155} width={140} height={17} rx={8.5} fill={ART_COLORS.shellRim} />
    </G>
  );
}

export function Body({ pose }: { pose: Pose }): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Leg x={76} angle={pose.farLegs[0]} colors={FAR_LEG_COLORS} />
      <Leg x={146} angle={pose.farLegs[1]} colors={FAR_LEG_COLORS} />
      <Path d="M34 156q-14 2-23-5q0 18 23 20z" fill={ART_COLORS.skin} />
      <Path d="M132 156q30 0 40-30" fill="none" stroke={ART_COLORS.skinShade} strokeWidth={36} />
      <Leg x={52} angle={pose.nearLegs[0]} colors={NEAR_LEG_COLORS} />
      <Leg x={122} angle={pose.nearLegs[1]} colors={NEAR_LEG_COLORS} />
      <Shell />
    </G>
  );
}
