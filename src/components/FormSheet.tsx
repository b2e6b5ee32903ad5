import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

interface FormSheetProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Resolves false to keep the sheet open with the typed values. */
  onSave(values: Output): Promise<boolean>;
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const saveForm = form.handleSubmit(async values => {
    if (await onSave(values)) {
      await sheet.closeSheet();
    }
  });

  return (
    <Sheet
      controller={sheet}
      title={title}
      footer={<Button label={t('common.save')} onPress={saveForm} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
