import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card, TintedPanel } from '../../components/Card';
import { Column } from '../../components/Flex';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { Mascot } from '../../components/mascot/Mascot';
import { Medal } from '../../components/Medal';
import { ProgressRing } from '../../components/ProgressRing';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../components/useLayoutClass';

const RULES = [
  {
    name: 'shortfall',
    tone: 'debt',
    illustration: <Mascot stage="worried" parcelCount={2} width={84} />,
  },
  {
    name: 'walkback',
    tone: 'met',
    illustration: <Mascot stage="celebrating" parcelCount={0} width={84} />,
  },
  {
    name: 'streak',
    tone: 'primary',
    illustration: <Medal milestone={{ tier: 'gold', dayCount: 14 }} size={68} />,
  },
  {
    name: 'sensor',
    tone: 'primary',
    illustration: (
      <ProgressRing percent={72} size={64} strokeWidth={8}>
        <Icon icon={Smartphone} color="primaryText" size={26} />
      </ProgressRing>
    ),
  },
  {
    name: 'repair',
    tone: 'met',
    illustration: (
      <ProgressRing percent={100} size={64} strokeWidth={8}>
        <Icon icon={Pencil} color="met" size={24} />
      </ProgressRing>
    ),
  },
] as const;

export function HowItWorksScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayoutClass();

  return (
    <ScreenLayout title={t('howItWorks.title')} hasBackButton>
      {RULES.map(({ name, tone, illustration }) => (
        <RuleCard key={name} $gap={12} accessible>
          <IllustrationFrame $tone={tone}>{illustration}</IllustrationFrame>
          <RuleText $gap={2} $isBelowIllustration={hasLargeText}>
            <Text variant="bodyBold">{t(`howItWorks.${name}.title`)}</Text>
            <Hint>{t(`howItWorks.${name}.message`)}</Hint>
          </RuleText>
        </RuleCard>
      ))}
    </ScreenLayout>
  );
}

const RuleCard = styled(Card)`
  flex-flow: row wrap;
  align-items: center;
  padding: 12px;
`;

const IllustrationFrame = styled(TintedPanel)`
  width: 96px;
  height: 96px;
  align-items: center;
  justify-content: center;
  padding: 0;
`;

const RuleText = styled(Column)<{ $isBelowIllustration: boolean }>`
  flex: 1 0 ${({ $isBelowIllustration }) => ($isBelowIllustration ? '100%' : '40%')};
`;
