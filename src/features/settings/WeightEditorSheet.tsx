import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { FormSheet } from '../../components/FormSheet';
import { Hint } from '../../components/Hint';
import { WeightField } from '../../components/WeightField';
import { weightTextSchema } from '../../domain/numberSchemas';
import { useActions, useSettingsStore } from '../../store/StoresContext';

const formSchema = z.object({ weightKg: weightTextSchema });

export function WeightEditorSheet(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const weightKg = useSettingsStore(state => state.settings.weightKg);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { weightKg: `${weightKg}` },
  });

  return (
    <FormSheet title={t('settings.weightTitle')} form={form} onSave={updateSettings}>
      <WeightField autoFocus />
      <Hint>{t('settings.weightScope')}</Hint>
    </FormSheet>
  );
}
