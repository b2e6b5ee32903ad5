import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card, Separator } from '../../components/Card';
import { CenteredColumn, WrappingRow } from '../../components/Flex';
import { Medal } from '../../components/Medal';
import { NextBadgeProgress } from '../../components/NextBadgeProgress';
import { Text } from '../../components/Text';
import { type Milestone, MILESTONES } from '../../domain/streak';

function LabelledMedal({
  milestone,
  isEarned,
}: {
  milestone: Milestone;
  isEarned: boolean;
}): ReactElement {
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

interface MedalCollectionProps {
  longestStreak: number;
  streakLength: number;
}

export const MedalCollection = memo(function MedalCard(props: MedalCollectionProps): ReactElement {
  return (
    <Card $gap={12}>
      <MedalRow>
        {MILESTONES.map(milestone => (
          <LabelledMedal
            key={milestone.tier}
            milestone={milestone}
            isEarned={props.longestStreak >= milestone.dayCount}
          />
        ))}
      </MedalRow>
      <Separator />
      <NextBadgeProgress streakLength={props.streakLength} />
    </Card>
  );
});

const MedalRow = styled(WrappingRow)`
  justify-content: space-around;
`;
