import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { MascotStage } from '../domain/mascot';
import { CenteredColumn } from './Flex';
import { Mascot } from './mascot/Mascot';
import { Text } from './Text';

interface IllustratedMessageProps {
  stage: MascotStage;
  title: string;
  message: string;
}

export function IllustratedMessage({
  stage,
  title,
  message,
}: IllustratedMessageProps): ReactElement {
  return (
    <Container $gap={6}>
      <Mascot stage={stage} parcelCount={0} width={196} />
      <Text role="heading" variant="subheading" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </Container>
  );
}

/** The negative margin removes the part of the art that only parcels use. */
const Container = styled(CenteredColumn)`
  margin: -20px 0 12px;
`;
