import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Mascot } from '../../components/mascot/Mascot';
import { Scene, SceneFooter, SceneScreen } from '../../components/Scene';
import { useScrollContentStyle } from '../../components/ScreenContainer';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../components/useLayoutClass';

interface RecoveryLayoutProps {
  title: string;
  message: string;
  onRetry(): unknown;
  /** A further button. */
  children?: ReactNode;
}

export function RecoveryLayout({
  title,
  message,
  onRetry,
  children,
}: RecoveryLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useLayoutClass();
  const isCompact = isNarrow || hasLargeText;

  return (
    <SceneScreen timeOfDay="dusk">
      <ScrollView contentContainerStyle={useScrollContentStyle()}>
        <Scene timeOfDay="dusk" hasSkyArt={!isCompact}>
          <MascotSlot>
            <Mascot stage="worried" parcelCount={0} width={isCompact ? 160 : 250} />
          </MascotSlot>
        </Scene>
        <SceneFooter>
          <Card $gap={12}>
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            <Text color="secondaryText" align="center">
              {message}
            </Text>
            <Button label={t('common.tryAgain')} icon={RotateCw} onPress={onRetry} />
            {children}
          </Card>
        </SceneFooter>
      </ScrollView>
    </SceneScreen>
  );
}

const MascotSlot = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: flex-end;
`;
