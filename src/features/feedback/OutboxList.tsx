import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { toLocalDate } from '../../domain/localDate';
import type { OutboxItem } from '../../domain/model';
import { formatDate } from '../../i18n/format';
import { useServices } from '../../services/ServicesContext';
import { useOutboxStore } from '../../store/StoresContext';
import { useSendingIds } from './useFeedbackDelivery';

const STATUS_STYLES = {
  sending: { icon: Send, tone: 'primary' },
  pending: { icon: Clock, tone: 'primary' },
  sent: { icon: Check, tone: 'met' },
  failed: { icon: CircleAlert, tone: 'debt' },
} as const;

interface OutboxRowProps {
  item: OutboxItem;
  isSending: boolean;
  onEdit(id: string): void;
}

function OutboxRow({ item, isSending, onEdit }: OutboxRowProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const status = isSending && item.status === 'pending' ? 'sending' : item.status;
  const date = formatDate(toLocalDate(Date.parse(item.createdAt), clock), 'short');
  const row = {
    ...STATUS_STYLES[status],
    title: item.message,
    titleLineCount: 2,
    description: t(`feedback.status.${status}`, { date }),
  };

  return status === 'failed' ? (
    <LinkRow {...row} accessoryIcon={Pencil} onPress={() => onEdit(item.id)} />
  ) : (
    <ListRow {...row} />
  );
}

export function OutboxList({ onEdit }: { onEdit(id: string): void }): ReactElement | null {
  const { t } = useTranslation();
  const items = useOutboxStore(state => state.items);
  const sendingIds = useSendingIds();
  if (items.length === 0) {
    return null;
  }

  return (
    <ListSection title={t('feedback.outbox')}>
      {items.map(item => (
        <OutboxRow
          key={item.id}
          item={item}
          isSending={sendingIds.includes(item.id)}
          onEdit={onEdit}
        />
      ))}
    </ListSection>
  );
}
