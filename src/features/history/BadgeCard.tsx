import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card, Separator } from '../../components/Card';
import { CenteredColumn, WrappingRow } from '../../components/Flex';
import { Medal } from '../../components/Medal';
import { NextBadgeProgress } from '../../components/NextBadgeProgress';
import { Text } from '../../components/Text';
import { type Milestone, MILESTONES } from '../../domain/streak';

function Badge({ milestone, isEarned }: { milestone: Milestone; isEarned: boolean }): ReactElement {
  const { t } = useTranslation();
  const description = t(isEarned ? 'streak.earnedDescription' : 'streak.lockedDescription', {
    tier: t(`streak.tier.${milestone.tier}`),
    count: milestone.dayCount,
  });
  return (
    <CenteredColumn accessible role="img" aria-label={description} $gap={2}>
      <Medal milestone={milestone} size={54} isEarned={isEarned} />
      <Text variant="smallBold" color={isEarned ? 'text' : 'secondaryText'} hasLimitedScale>
        {t(`streak.tierTitle.${milestone.tier}`)}
      </Text>
    </CenteredColumn>
  );
}

interface BadgeCardProps {
  longestStreak: number;
  streakLength: number;
}

export const BadgeCard = memo(function EarnedBadges(props: BadgeCardProps): ReactElement {
  return (
    <Card $gap={12}>
      <Badges>
        {MILESTONES.map(milestone => (
          <Badge
            key={milestone.tier}
            milestone={milestone}
            isEarned={props.longestStreak >= milestone.dayCount}
          />
        ))}
      </Badges>
      <Separator />
      <NextBadgeProgress streakLength={props.streakLength} />
    </Card>
  );
});

const Badges = styled(WrappingRow)`
  justify-content: space-around;
`;
