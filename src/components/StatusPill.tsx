import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { type Tone, TONES } from '../theme/colors';
import { RADII } from '../theme/layout';
import { IconLabel } from './IconLabel';

export interface StatusPillProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
}

export function StatusPill({ icon, label, tone = 'plain' }: StatusPillProps): ReactElement {
  return (
    <Pill $tone={tone}>
      <IconLabel icon={icon} label={label} color={TONES[tone].foreground} />
    </Pill>
  );
}

const Pill = styled.View<{ $tone: Tone }>`
  max-width: 100%;
  padding: 6px 12px;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;
