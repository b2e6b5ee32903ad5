import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../components/Hint';
import { LinkRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { PrivacyBanner } from '../../components/PrivacyBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Routes } from '../../routes';
import { useServices } from '../../services/ServicesContext';
import { ReminderSection } from './ReminderSection';
import { WalkingSection } from './WalkingSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { appVersion } = useServices();

  return (
    <ScreenLayout title={t('tabs.settings')}>
      <WalkingSection />
      <ReminderSection />
      <ListSection title={t('settings.helpSection')}>
        <LinkRow
          icon={BookOpen}
          title={t('howItWorks.title')}
          onPress={() => navigate(Routes.howItWorks)}
        />
        <LinkRow
          icon={MessageCircle}
          title={t('feedback.title')}
          onPress={() => navigate(Routes.feedback)}
        />
      </ListSection>
      <PrivacyBanner
        title={t('settings.localDataTitle')}
        message={t('settings.localDataMessage')}
      />
      <ListSection title={t('settings.dataSection')}>
        <LinkRow icon={Lock} title={t('privacy.title')} onPress={() => navigate(Routes.privacy)} />
        <LinkRow
          icon={Trash}
          tone="debt"
          title={t('settings.erase')}
          onPress={() => navigate(Routes.eraseData)}
        />
      </ListSection>
      <Hint align="center">{t('settings.version', { version: appVersion })}</Hint>
    </ScreenLayout>
  );
}
