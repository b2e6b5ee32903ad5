import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Target from 'lucide-react-native/icons/target';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { LinkRow, ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Routes } from '../../routes';
import { useServices } from '../../services/ServicesContext';
import { useActions, usePermissionStore, useSettingsStore } from '../../store/StoresContext';
import { SPACING } from '../../theme/layout';

function MotionAccessRow(): ReactElement {
  const { t } = useTranslation();
  const { stepSource } = useServices();
  const { requestMotionPermission } = useActions();
  const status = usePermissionStore(state => state.motionStatus);
  const row = {
    icon: Activity,
    title: t('settings.motionAccess'),
    value: t(`settings.motionStatus.${status}`),
  };

  if (status === 'granted') {
    return <LinkRow {...row} onPress={stepSource.openPermissionSettings} />;
  }
  if (status === 'unavailable') {
    return <ListRow {...row} tone="neutral" description={t('settings.noSensorHint')} />;
  }
  const buttonProps =
    status === 'undetermined'
      ? { label: t('settings.allowMotion'), onPress: requestMotionPermission }
      : {
          label: t('settings.openSystemSettings'),
          icon: ExternalLink,
          onPress: stepSource.openPermissionSettings,
        };
  return (
    <View>
      <ListRow {...row} tone="debt" description={t('settings.motionDeniedHint')} />
      <PermissionButton variant="tinted" {...buttonProps} />
    </View>
  );
}

export function WalkingSection(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { dailyQuota, weightKg } = useSettingsStore(state => state.settings);

  return (
    <ListSection title={t('settings.walkingSection')}>
      <LinkRow
        icon={Target}
        title={t('common.dailyQuota')}
        value={t('common.stepCount', { count: dailyQuota })}
        onPress={() => navigate(Routes.quotaEditor)}
      />
      <LinkRow
        icon={Weight}
        title={t('common.weight')}
        value={t('settings.weightValue', { weight: weightKg })}
        onPress={() => navigate(Routes.weightEditor)}
      />
      <MotionAccessRow />
    </ListSection>
  );
}

const PermissionButton = styled(Button)`
  margin-bottom: ${SPACING.cardPadding}px;
`;
