import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { type Tone, TONES } from '../theme/colors';
import { RADII } from '../theme/layout';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  return (
    <Tile $tone={tone}>
      <Icon icon={icon} color={TONES[tone].foreground} />
    </Tile>
  );
}

const Tile = styled.View<{ $tone: Tone }>`
  width: 36px;
  height: 36px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADII.icon}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;
