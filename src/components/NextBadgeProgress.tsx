import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getNextMilestone } from '../domain/streak';
import { FillColumn, Row } from './Flex';
import { IconTile } from './IconTile';
import { Medal } from './Medal';
import { Text } from './Text';

export function NextBadgeProgress({ streakLength }: { streakLength: number }): ReactElement {
  const { t } = useTranslation();
  const milestone = getNextMilestone(streakLength);

  if (milestone === null) {
    return (
      <Row $gap={10}>
        <IconTile icon={Trophy} tone="met" />
        <Text variant="captionBold">{t('streak.allBadges')}</Text>
      </Row>
    );
  }
  return (
    <Row $gap={10}>
      <Medal milestone={milestone} size={38} isEarned={false} />
      <FillColumn $gap={4}>
        <Text variant="captionBold">
          {t('streak.nextBadge', {
            count: milestone.dayCount - streakLength,
            tier: t(`streak.tier.${milestone.tier}`),
          })}
        </Text>
        <Track>
          <Fill style={{ width: `${(100 * streakLength) / milestone.dayCount}%` }} />
        </Track>
      </FillColumn>
    </Row>
  );
}

const Track = styled.View`
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Fill = styled(Track)`
  background-color: ${({ theme }) => theme.colors.primary};
`;
