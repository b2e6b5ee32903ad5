import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Package from 'lucide-react-native/icons/package';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { WrappingRow } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { IconLabel } from '../../components/IconLabel';
import { Text, type TextProps } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayoutClass } from '../../components/useLayoutClass';
import type { LifetimeStatistics } from '../../domain/statistics';
import { formatNumber } from '../../i18n/format';
import { SPACING } from '../../theme/layout';

interface StatisticProps extends TextProps {
  icon: LucideIcon;
  label: string;
  accessory?: ReactNode;
}

function Statistic({ icon, label, accessory, ...valueProps }: StatisticProps): ReactElement {
  const { isNarrow } = useLayoutClass();
  return (
    <StatisticCard $gap={2}>
      <IconLabel
        icon={icon}
        label={label}
        color="secondaryText"
        variant={isNarrow ? 'small' : 'caption'}
      />
      <WrappingRow>
        <Text variant="heading" {...valueProps} />
        {accessory}
      </WrappingRow>
    </StatisticCard>
  );
}

interface StatisticsGridProps {
  statistics: LifetimeStatistics;
  onOpenLedger(): void;
}

export function StatisticsGrid({ statistics, onOpenLedger }: StatisticsGridProps): ReactElement {
  const { totalSteps, longestStreak, achievementRate, balance } = statistics;
  const { t } = useTranslation();
  const cellStyle: ViewStyle = {
    flexGrow: 1,
    flexBasis: useLayoutClass().hasLargeText ? '100%' : '40%',
  };

  return (
    <Grid>
      <View accessible style={cellStyle}>
        <Statistic icon={Footprints} label={t('history.totalSteps')} testID="total-steps">
          {formatNumber(totalSteps)}
        </Statistic>
      </View>
      <View accessible style={cellStyle}>
        <Statistic icon={Flame} label={t('history.longestStreak')} testID="longest-streak">
          {t('common.dayCount', { count: longestStreak })}
        </Statistic>
      </View>
      <View accessible style={cellStyle}>
        <Statistic icon={Target} label={t('history.achievementRate')} testID="achievement-rate">
          {achievementRate === null
            ? t('common.noValue')
            : t('history.rate', { rate: achievementRate.toFixed(1) })}
        </Statistic>
      </View>
      <Touchable
        aria-label={t('common.openLedger', { balance })}
        onPress={onOpenLedger}
        style={cellStyle}
      >
        <Statistic
          icon={Package}
          label={t('common.reverseSteps')}
          color={balance > 0 ? 'debt' : 'text'}
          accessory={<Icon icon={ChevronRight} color="secondaryText" size={18} />}
        >
          {formatNumber(balance)}
        </Statistic>
      </Touchable>
    </Grid>
  );
}

const Grid = styled.View`
  flex-flow: row wrap;
  gap: ${SPACING.cardGap}px;
`;

const StatisticCard = styled(Card)`
  flex-grow: 1;
  justify-content: space-between;
  padding: 11px 6px 11px 12px;
`;
