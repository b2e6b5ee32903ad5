import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { TintedPanel } from './Card';
import { FillColumn, Row } from './Flex';
import { Hint } from './Hint';
import { Icon } from './Icon';
import { Text } from './Text';

interface PrivacyBannerProps {
  title: string;
  message: string;
}

export function PrivacyBanner({ title, message }: PrivacyBannerProps): ReactElement {
  return (
    <TintedPanel $tone="met" accessible>
      <Row $gap={12}>
        <Icon icon={ShieldCheck} color="met" size={28} />
        <FillColumn>
          <Text variant="bodyBold">{title}</Text>
          <Hint>{message}</Hint>
        </FillColumn>
      </Row>
    </TintedPanel>
  );
}
