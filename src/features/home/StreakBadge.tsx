import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { BADGE_SHAPES } from '../../components/badgeShapes';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getReachedMilestone } from '../../domain/streak';
import { useServices } from '../../services/ServicesContext';
import { GRADIENTS } from '../../theme/colors';
import { RADII } from '../../theme/layout';

export function StreakBadge({ streakLength }: { streakLength: number }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { LinearGradient } = useServices();
  const tier = getReachedMilestone(streakLength)?.tier;
  if (tier === undefined) {
    return null;
  }

  return (
    <Pill
      accessible
      role="img"
      aria-label={t('streak.badgeDescription', {
        count: streakLength,
        tier: t(`streak.tier.${tier}`),
      })}
    >
      <LinearGradient
        colors={GRADIENTS[tier]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={styles.content}
      >
        <Emblem>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
            <Path
              d={BADGE_SHAPES[tier]}
              fill={colors.white}
              stroke={colors.white}
              strokeWidth={6}
              strokeLinejoin="round"
            />
          </Svg>
          <Icon icon={Flame} color="onBadge" size={14} />
        </Emblem>
        <Text testID="streak-badge" variant="captionBold" color="onBadge">
          {t('streak.badge', { count: streakLength })}
        </Text>
      </LinearGradient>
    </Pill>
  );
}

const Pill = styled.View`
  max-width: 100%;
  overflow: hidden;
  border-radius: ${RADII.control}px;
`;

const Emblem = styled.View`
  width: 26px;
  height: 26px;
  align-items: center;
  justify-content: center;
`;

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 3,
    paddingLeft: 5,
    paddingRight: 12,
  },
});
