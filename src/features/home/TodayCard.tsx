import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card, Separator } from '../../components/Card';
import { Column, FillColumn, Row } from '../../components/Flex';
import { Hint } from '../../components/Hint';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../components/useLayoutClass';
import { estimateCalories, estimateWalkingMinutes, getQuotaProgress } from '../../domain/estimates';
import type { StepData } from '../../domain/model';
import { useSettingsStore } from '../../store/StoresContext';
import { TodayRing } from './TodayRing';
import { WeekMarks } from './WeekMarks';

interface MetricProps {
  icon: LucideIcon;
  value: string;
  caption: string;
  testID?: string;
}

function Metric({ icon, value, caption, testID }: MetricProps): ReactElement {
  const { isNarrow } = useLayoutClass();
  return (
    <Row $gap={10} accessible>
      {!isNarrow && <IconTile icon={icon} />}
      <FillColumn>
        <Text variant="subheading" testID={testID}>
          {value}
        </Text>
        <Hint>{caption}</Hint>
      </FillColumn>
    </Row>
  );
}

export function TodayCard({ stepData }: { stepData: StepData }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayoutClass();
  const weightKg = useSettingsStore(state => state.settings.weightKg);
  const { todayRecord } = stepData;
  const { remainingSteps } = getQuotaProgress(todayRecord);

  return (
    <Card $gap={12}>
      <Overview $gap={16}>
        <TodayRing record={todayRecord} />
        <Metrics $gap={10} $isBelowRing={hasLargeText}>
          <Text role="heading" variant="subheading">
            {t('common.today')}
          </Text>
          {todayRecord.met ? (
            <Metric
              icon={CircleCheck}
              value={t('common.quotaMet')}
              caption={t('home.wellWalked')}
            />
          ) : (
            <Metric
              icon={Timer}
              value={t('common.stepsToGo', { steps: remainingSteps })}
              caption={t('home.minutesToGo', { minutes: estimateWalkingMinutes(remainingSteps) })}
            />
          )}
          <Metric
            icon={Zap}
            value={t('home.calories', { calories: estimateCalories(todayRecord.steps, weightKg) })}
            caption={t('home.estimate')}
            testID="calorie-estimate"
          />
        </Metrics>
      </Overview>
      <Separator />
      <WeekMarks stepData={stepData} />
    </Card>
  );
}

const Overview = styled(Row)`
  flex-wrap: wrap;
  justify-content: center;
`;

const Metrics = styled(Column)<{ $isBelowRing: boolean }>`
  flex: 1 0 ${({ $isBelowRing }) => ($isBelowRing ? '100%' : '96px')};
`;
