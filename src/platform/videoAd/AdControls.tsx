import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Row, WrappingRow } from '../../components/Flex';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBackButton } from '../../components/useBackButton';
import type { ColorPair } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';

export const CONTROL_BAR_HEIGHT = 60;

const CONTROL_COLORS: ColorPair = { foreground: 'white', background: 'playerControl' };

interface AdControlsProps {
  secondsLeft: number;
  isMuted: boolean;
  onToggleMute(): void;
  onClose(): void;
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <CaptionPill>
      <Text variant="captionBold" color="white" align="center" hasLimitedScale>
        {text}
      </Text>
    </CaptionPill>
  );
}

export function AdControls({
  secondsLeft,
  isMuted,
  onToggleMute,
  onClose,
}: AdControlsProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(onClose);
  useAnnouncement(t('adReset.playerHint'));

  return (
    <Container style={{ marginTop: top, marginBottom: bottom }}>
      <StatusBar barStyle="light-content" />
      <WrappingRow>
        <Caption text={t('adReset.timeLeft', { seconds: secondsLeft })} />
        <Row $gap={8}>
          <RoundButton
            icon={isMuted ? VolumeX : Volume2}
            label={t(isMuted ? 'adReset.unmute' : 'adReset.mute')}
            colors={CONTROL_COLORS}
            onPress={onToggleMute}
          />
          <RoundButton
            icon={X}
            label={t('adReset.closeVideo')}
            colors={CONTROL_COLORS}
            onPress={onClose}
          />
        </Row>
      </WrappingRow>
      <Caption text={t('adReset.playerHint')} />
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  justify-content: space-between;
  padding: 8px ${SPACING.gutter}px 24px;
`;

const CaptionPill = styled.View`
  align-self: center;
  padding: 8px 14px;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.playerControl};
`;
