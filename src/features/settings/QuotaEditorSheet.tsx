import { zodResolver } from '@hookform/resolvers/zod';
import clamp from 'lodash/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { FormSheet } from '../../components/FormSheet';
import { Hint } from '../../components/Hint';
import { IconLabel } from '../../components/IconLabel';
import { QuotaField } from '../../components/QuotaField';
import { RoundButton } from '../../components/RoundButton';
import { useLayoutClass } from '../../components/useLayoutClass';
import { estimateCalories, estimateWalkingMinutes } from '../../domain/estimates';
import { MAX_QUOTA, MIN_QUOTA, QUOTA_INCREMENT, quotaTextSchema } from '../../domain/numberSchemas';
import { useActions, useSettingsStore } from '../../store/StoresContext';

const formSchema = z.object({ dailyQuota: quotaTextSchema });

export function QuotaEditorSheet(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayoutClass();
  const { saveQuota } = useActions();
  const { dailyQuota, weightKg } = useSettingsStore(state => state.settings);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { dailyQuota: `${dailyQuota}` },
  });
  const typedQuota = quotaTextSchema.safeParse(
    useWatch({ control: form.control, name: 'dailyQuota' }),
  ).data;

  function adjustQuota(change: number): void {
    const quota = clamp((typedQuota ?? dailyQuota) + change, MIN_QUOTA, MAX_QUOTA);
    form.setValue('dailyQuota', `${quota}`, { shouldValidate: true });
  }

  return (
    <FormSheet
      title={t('settings.quotaTitle')}
      form={form}
      onSave={values => saveQuota(values.dailyQuota)}
    >
      <QuotaField unit={isNarrow ? '' : t('common.stepsUnit')}>
        <RoundButton
          icon={Minus}
          label={t('settings.decreaseQuota')}
          onPress={() => adjustQuota(-QUOTA_INCREMENT)}
        />
        <RoundButton
          icon={Plus}
          label={t('settings.increaseQuota')}
          onPress={() => adjustQuota(QUOTA_INCREMENT)}
        />
      </QuotaField>
      {typedQuota !== undefined && (
        <IconLabel
          icon={Timer}
          color="primaryText"
          label={t('settings.quotaEstimate', {
            minutes: estimateWalkingMinutes(typedQuota),
            calories: estimateCalories(typedQuota, weightKg),
          })}
        />
      )}
      <Hint>{t('settings.quotaScope')}</Hint>
    </FormSheet>
  );
}
