import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Row, WrappingRow } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Scene, type TimeOfDay } from '../../components/Scene';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayoutClass } from '../../components/useLayoutClass';
import type { StepData } from '../../domain/model';
import { getCurrentStreak } from '../../domain/streak';
import { formatDate, formatNumber } from '../../i18n/format';
import { TYPOGRAPHY } from '../../theme/typography';
import { MascotSpeech } from './MascotSpeech';
import { PendingPill } from './PendingPill';
import { StreakBadge } from './StreakBadge';

/** The mean width of a character of a grouped number in Nunito Black, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.56;
const SCENE_MARGINS = 40;
const SKY_ART_WIDTH = 96;

interface HomeSceneProps {
  stepData: StepData;
  timeOfDay: TimeOfDay;
  isAnimated: boolean;
  isCompact: boolean;
  onOpenLedger(): void;
}

export function HomeScene(props: HomeSceneProps): ReactElement {
  const { stepData, timeOfDay, isAnimated, isCompact, onOpenLedger } = props;
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useLayoutClass();
  const { balance } = stepData.history.debtLedger;
  const balanceText = formatNumber(balance);

  const availableWidth = useWindowDimensions().width - SCENE_MARGINS;
  const fullWidth = balanceText.length * CHARACTER_WIDTH_RATIO * TYPOGRAPHY.display.fontSize;
  const fontSize = TYPOGRAPHY.display.fontSize * Math.min(1, availableWidth / fullWidth);
  const hasSkyArt = !hasLargeText && fullWidth + SKY_ART_WIDTH <= availableWidth;

  return (
    <Scene timeOfDay={timeOfDay} hasSkyArt={hasSkyArt}>
      <Summary>
        <DateRow $gap={6}>
          <Text variant="bodyBold">{formatDate(stepData.todayRecord.date, 'long')}</Text>
          <StreakBadge streakLength={getCurrentStreak(stepData).current} />
        </DateRow>
        <Touchable aria-label={t('common.openLedger', { balance })} onPress={onOpenLedger}>
          <Row $gap={2}>
            <Text variant="bodyBold">{t('common.reverseSteps')}</Text>
            <Icon icon={ChevronRight} size={17} />
          </Row>
          <Text
            testID="debt-balance"
            variant="display"
            color={balance > 0 ? 'debt' : 'met'}
            maxFontSizeMultiplier={1}
            style={{ fontSize }}
          >
            {balanceText}
          </Text>
        </Touchable>
        <PendingPill stepData={stepData} />
      </Summary>
      <MascotSpeech stepData={stepData} isAnimated={isAnimated} isCompact={isCompact || isNarrow} />
    </Scene>
  );
}

/** Lies above the mascot, whose tallest stack of parcels can reach the pill. */
const Summary = styled.View`
  z-index: 1;
  align-items: flex-start;
`;

const DateRow = styled(WrappingRow)`
  min-height: 32px;
  align-self: stretch;
  align-content: center;
  margin-bottom: 10px;
`;
