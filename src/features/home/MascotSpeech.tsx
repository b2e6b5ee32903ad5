import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Mascot } from '../../components/mascot/Mascot';
import { SpeechRow } from '../../components/SpeechRow';
import { Touchable } from '../../components/Touchable';
import { getDebtLevel, getMascotStage } from '../../domain/mascot';
import type { StepData } from '../../domain/model';
import { useServices } from '../../services/ServicesContext';
import { useActions, useUiStore } from '../../store/StoresContext';

const COMPACT_MASCOT_WIDTH = 134;
const MAX_MASCOT_WIDTH = 240;

interface MascotSpeechProps {
  stepData: StepData;
  isAnimated: boolean;
  isCompact: boolean;
}

export function MascotSpeech({ stepData, isAnimated, isCompact }: MascotSpeechProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { triggerHaptic } = useServices();
  const { changeMascotLine } = useActions();
  const [hopCount, setHopCount] = useState(0);

  const stage = getMascotStage(stepData);
  const { mood, index } = useUiStore(state => state.uiState.mascotLine) ?? {
    mood: stage,
    index: 0,
  };
  const line = t(`mascot.lines.${mood}`, { returnObjects: true })[index] ?? '';

  function showNextLine(): void {
    triggerHaptic('selection');
    setHopCount(count => count + 1);
    changeMascotLine();
  }

  return (
    <Container
      testID={`mascot-${stage}`}
      aria-label={t('mascot.speech', { description: t(`mascot.description.${stage}`), line })}
      accessibilityHint={t('mascot.tapHint')}
      onPress={showNextLine}
    >
      <SpeechRow text={line}>
        <Mascot
          stage={stage}
          parcelCount={getDebtLevel(stepData.history.debtLedger.balance).parcelCount}
          width={isCompact ? COMPACT_MASCOT_WIDTH : Math.min(MAX_MASCOT_WIDTH, width * 0.52)}
          isAnimated={isAnimated}
          hopCount={hopCount}
        />
      </SpeechRow>
    </Container>
  );
}

/** The negative margins remove empty edges of the art. */
const Container = styled(Touchable)`
  margin: -6px -10px 0 0;
`;
