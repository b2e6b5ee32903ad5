import styled from 'styled-components/native';
import { type Tone, TONES } from '../theme/colors';
import { RADII, SPACING } from '../theme/layout';
import { Column } from './Flex';

export const Card = styled(Column)`
  padding: ${SPACING.cardPadding}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

/** A recessed area inside a card or a sheet. */
export const InsetPanel = styled(Column)`
  padding: ${SPACING.cardPadding}px;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

export const TintedPanel = styled(InsetPanel)<{ $tone: Tone }>`
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;

export const Separator = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;
