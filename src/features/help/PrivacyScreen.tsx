import Bell from 'lucide-react-native/icons/bell';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Footprints from 'lucide-react-native/icons/footprints';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { PrivacyBanner } from '../../components/PrivacyBanner';
import { ScreenLayout } from '../../components/ScreenLayout';

const TOPICS = {
  steps: { icon: Footprints, tone: 'met' },
  reminders: { icon: Bell, tone: 'met' },
  feedback: { icon: MessageCircle, tone: 'primary' },
  video: { icon: CirclePlay, tone: 'primary' },
} as const;

function TopicRow({ topic }: { topic: keyof typeof TOPICS }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...TOPICS[topic]}
      title={t(`privacy.${topic}.title`)}
      description={t(`privacy.${topic}.message`)}
    />
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('privacy.title')} hasBackButton>
      <PrivacyBanner title={t('privacy.headline')} message={t('privacy.summary')} />
      <ListSection title={t('privacy.localSection')}>
        <TopicRow topic="steps" />
        <TopicRow topic="reminders" />
      </ListSection>
      <ListSection title={t('privacy.remoteSection')}>
        <TopicRow topic="feedback" />
        <TopicRow topic="video" />
      </ListSection>
    </ScreenLayout>
  );
}
