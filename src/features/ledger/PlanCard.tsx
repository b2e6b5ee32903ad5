import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { estimateWalkingMinutes } from '../../domain/estimates';
import { planRepayment } from '../../domain/repaymentPlan';

const DAILY_SURPLUSES = [500, 1000, 2000];

export function PlanCard({ balance }: { balance: number }): ReactElement {
  const { t } = useTranslation();
  const [dailySurplus, setDailySurplus] = useState(1000);
  const { targetBalance, dayCount } = planRepayment(balance, dailySurplus);

  return (
    <Card $gap={12}>
      <View accessible aria-live="polite">
        <Text variant="subheading">
          {t(targetBalance === 0 ? 'ledger.planToZero' : 'ledger.planToLighterStage', {
            count: dayCount,
          })}
        </Text>
        <Hint>
          {t('ledger.planEffort', {
            steps: dailySurplus,
            minutes: estimateWalkingMinutes(dailySurplus),
          })}
        </Hint>
        {targetBalance > 0 && <Hint>{t('ledger.planTarget', { balance: targetBalance + 1 })}</Hint>}
      </View>
      <SegmentedControl
        label={t('ledger.planPace')}
        values={DAILY_SURPLUSES}
        selectedValue={dailySurplus}
        formatValue={steps => t('common.surplus', { steps })}
        onChange={setDailySurplus}
      />
    </Card>
  );
}
