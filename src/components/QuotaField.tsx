import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { quotaTextSchema } from '../domain/numberSchemas';
import { formatNumber } from '../i18n/format';
import { MIN_TOUCH_SIZE, RADII } from '../theme/layout';
import { Column, WrappingRow } from './Flex';
import { NumberField, type NumberFieldProps } from './NumberField';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayoutClass } from './useLayoutClass';

const QUOTA_PRESETS = [4000, 6000, 8000, 10_000];

/** Edits the `dailyQuota` field of the enclosing `FormProvider`. */
export function QuotaField(fieldProps: Partial<NumberFieldProps>): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayoutClass();
  const { control, setValue } = useFormContext<{ dailyQuota: string }>();
  const quota = quotaTextSchema.safeParse(useWatch({ control, name: 'dailyQuota' })).data;

  return (
    <Column $gap={10}>
      <NumberField
        name="dailyQuota"
        label={t('common.dailyQuota')}
        unit={t('common.stepsUnit')}
        testID="quota-input"
        {...fieldProps}
      />
      <WrappingRow $gap={6}>
        {QUOTA_PRESETS.map(preset => (
          <Preset
            key={preset}
            aria-label={t('common.stepCount', { count: preset })}
            aria-selected={preset === quota}
            onPress={() => setValue('dailyQuota', `${preset}`, { shouldValidate: true })}
            $isSelected={preset === quota}
            $isHalfWidth={hasLargeText}
          >
            <Text variant="captionBold" color={preset === quota ? 'onPrimary' : 'primaryText'}>
              {formatNumber(preset)}
            </Text>
          </Preset>
        ))}
      </WrappingRow>
    </Column>
  );
}

const Preset = styled(Touchable)<{ $isSelected: boolean; $isHalfWidth: boolean }>`
  flex: 1 0 ${({ $isHalfWidth }) => ($isHalfWidth ? '40%' : 'auto')};
  min-height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  padding: 0 8px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'primaryTint']};
`;
