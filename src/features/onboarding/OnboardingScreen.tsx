import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScrollView } from '../../components/FormScrollView';
import { Hint } from '../../components/Hint';
import { Mascot } from '../../components/mascot/Mascot';
import { QuotaField } from '../../components/QuotaField';
import { Scene, SceneFooter, SceneScreen } from '../../components/Scene';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../components/useLayoutClass';
import { WeightField } from '../../components/WeightField';
import { useOnboarding } from './useOnboarding';

/** The height from the weight input to the bottom of the Start button, with an error shown. */
const KEYBOARD_CLEARANCE = 128;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useLayoutClass();
  const { form, isWaitingForPermissions, submitProfile } = useOnboarding();
  const hasSkyArt = !isNarrow && !hasLargeText;

  return (
    <SceneScreen>
      <FormScrollView bottomOffset={KEYBOARD_CLEARANCE}>
        <Scene hasSkyArt={hasSkyArt}>
          <Introduction $isFullWidth={!hasSkyArt}>
            <Text role="heading" variant={isNarrow ? 'title' : 'largeTitle'}>
              {t('common.appName')}
            </Text>
            <Text variant={isNarrow ? 'bodyBold' : 'subheading'}>{t('onboarding.tagline')}</Text>
          </Introduction>
          <MascotSlot>
            <Mascot stage="nudge" parcelCount={1} width={isNarrow ? 116 : 212} isAnimated />
          </MascotSlot>
        </Scene>
        <SceneFooter>
          <Card $gap={14}>
            <FormProvider {...form}>
              <QuotaField />
              <WeightField labelAccessory={<Hint>{t('common.weightHint')}</Hint>} />
            </FormProvider>
          </Card>
          <Button
            label={t(isWaitingForPermissions ? 'onboarding.waiting' : 'onboarding.start')}
            isBusy={isWaitingForPermissions}
            onPress={submitProfile}
          />
          <Hint align="center">
            {t(isWaitingForPermissions ? 'onboarding.permissionHint' : 'onboarding.nextStep')}
          </Hint>
        </SceneFooter>
      </FormScrollView>
    </SceneScreen>
  );
}

const Introduction = styled.View<{ $isFullWidth: boolean }>`
  margin: 4px ${({ $isFullWidth }) => ($isFullWidth ? 0 : 112)}px 0 0;
`;

/** The negative margin removes the part of the art that only a taller stack of parcels uses. */
const MascotSlot = styled.View`
  align-self: center;
  margin-top: -26px;
`;
