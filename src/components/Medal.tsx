import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Milestone } from '../domain/streak';
import { GRADIENTS } from '../theme/colors';
import { FONTS } from '../theme/typography';
import { BADGE_SHAPES } from './badgeShapes';
import { SvgGradient } from './SvgGradient';

interface MedalProps {
  milestone: Milestone;
  size: number;
  isEarned?: boolean;
}

export function Medal({ milestone, size, isEarned = true }: MedalProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const shape = BADGE_SHAPES[milestone.tier];
  const gradient = `url(#${gradientId})`;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <SvgGradient id={gradientId} colors={GRADIENTS[milestone.tier]} direction="diagonal" />
        {isEarned ? (
          <G strokeLinejoin="round">
            <Path d={shape} fill={gradient} stroke={gradient} strokeWidth={6} />
            <Path
              d={shape}
              transform="translate(6 6) scale(0.88)"
              fill="none"
              stroke={colors.white}
              strokeOpacity={0.7}
              strokeWidth={3}
            />
          </G>
        ) : (
          <Path
            d={shape}
            fill="none"
            stroke={colors.unmetBar}
            strokeWidth={3.5}
            strokeDasharray="7 5"
          />
        )}
        <SvgText
          x={50}
          y={62}
          textAnchor="middle"
          fontFamily={FONTS.black}
          fontSize={milestone.tier === 'gold' ? 32 : 36}
          fill={isEarned ? colors.onBadge : colors.secondaryText}
        >
          {milestone.dayCount}
        </SvgText>
      </Svg>
    </View>
  );
}
