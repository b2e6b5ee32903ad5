import type { ReactElement, ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { RADII } from '../theme/layout';
import { Row } from './Flex';
import { Text } from './Text';
import { useLayoutClass } from './useLayoutClass';

interface SpeechRowProps {
  text: string;
  /** The speaker. */
  children: ReactNode;
}

/** A speech bubble beside its speaker, or above it when text is large. */
export function SpeechRow({ text, children }: SpeechRowProps): ReactElement {
  const { colors } = useTheme();
  const Layout = useLayoutClass().hasLargeText ? StackedLayout : SideBySideLayout;
  return (
    <Layout>
      <Bubble style={{ boxShadow: `0 4px 14px ${colors.shadow}` }}>
        <Text variant="captionBold" testID="speech-bubble">
          {text}
        </Text>
      </Bubble>
      {children}
    </Layout>
  );
}

const SideBySideLayout = styled(Row)`
  justify-content: space-between;
`;

const StackedLayout = styled.View`
  align-items: flex-end;
  padding-right: 10px;
`;

const Bubble = styled.View`
  flex-shrink: 1;
  margin: 14px 0 8px;
  padding: 12px 14px;
  border-radius: ${RADII.card}px;
  border-bottom-right-radius: 4px;
  background-color: ${({ theme }) => theme.colors.card};
`;
