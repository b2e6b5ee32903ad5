import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { getQuotaProgress } from '../../domain/estimates';
import type { DayRecord } from '../../domain/model';
import { formatNumber } from '../../i18n/format';
import { LIMITED_FONT_SCALE } from '../../theme/typography';

const FULL_SIZE_SCREEN_WIDTH = 390;

export function TodayRing({ record }: { record: DayRecord }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { steps, quota, met } = record;
  const { percent, surplusSteps } = getQuotaProgress(record);
  const isFullSize = width >= FULL_SIZE_SCREEN_WIDTH;
  const size = (isFullSize ? 150 : 132) * clamp(fontScale, 1, LIMITED_FONT_SCALE);
  const doesTitleFit = steps < (isFullSize ? 100_000 : 10_000);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('home.ringDescription', { steps, quota })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <ProgressRing percent={percent} size={size} strokeWidth={isFullSize ? 15 : 12}>
        <Text testID="today-steps" variant={doesTitleFit ? 'title' : 'heading'} hasLimitedScale>
          {formatNumber(steps)}
        </Text>
        <Text variant="small" color="secondaryText" hasLimitedScale>
          {t('home.ofQuota', { quota })}
        </Text>
        <Text variant="captionBold" color={met ? 'met' : 'primaryText'} hasLimitedScale>
          {surplusSteps > 0
            ? t('common.surplus', { steps: surplusSteps })
            : t('home.percent', { percent })}
        </Text>
      </ProgressRing>
    </View>
  );
}
