import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';
import { quotaTextSchema, weightTextSchema } from '../../domain/numberSchemas';
import { DEFAULT_PROFILE, type WalkerProfile } from '../../domain/settings';
import { useActions } from '../../store/StoresContext';

const profileSchema = z.object({ dailyQuota: quotaTextSchema, weightKg: weightTextSchema });

interface Onboarding {
  form: UseFormReturn<z.input<typeof profileSchema>, unknown, WalkerProfile>;
  isWaitingForPermissions: boolean;
  submitProfile(): Promise<void>;
}

export function useOnboarding(): Onboarding {
  const { completeOnboarding } = useActions();
  const [isWaitingForPermissions, setIsWaitingForPermissions] = useState(false);
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      dailyQuota: `${DEFAULT_PROFILE.dailyQuota}`,
      weightKg: `${DEFAULT_PROFILE.weightKg}`,
    },
  });

  const submitProfile = form.handleSubmit(async profile => {
    Keyboard.dismiss();
    setIsWaitingForPermissions(true);
    await completeOnboarding(profile);
    setIsWaitingForPermissions(false);
  });

  return { form, isWaitingForPermissions, submitProfile };
}
