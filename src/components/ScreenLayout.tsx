import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { SPACING } from '../theme/layout';
import { ScreenContainer, useScrollContentStyle } from './ScreenContainer';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenLayoutProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** A fixed header above a scrolling column of cards. */
export function ScreenLayout({ children, ...headerProps }: ScreenLayoutProps): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader {...headerProps} />
      <ScrollView contentContainerStyle={useScrollContentStyle()}>
        <CardColumn>{children}</CardColumn>
      </ScrollView>
    </ScreenContainer>
  );
}

export const CardColumn = styled.View`
  gap: ${SPACING.cardGap}px;
  padding: 0 ${SPACING.gutter}px;
`;
