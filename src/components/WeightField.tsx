import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField, type NumberFieldProps } from './NumberField';

/** Edits the `weightKg` field of the enclosing `FormProvider`. */
export function WeightField(fieldProps: Partial<NumberFieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <NumberField
      name="weightKg"
      label={t('common.weight')}
      unit={t('common.weightUnit')}
      inputMode="decimal"
      testID="weight-input"
      {...fieldProps}
    />
  );
}
