import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Card, Separator } from './Card';
import { Text } from './Text';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a separator between each two. */
export function ListSection({ title, children }: ListSectionProps): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <RowCard>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </RowCard>
    </View>
  );
}

export const SectionTitle = styled(Text).attrs({
  role: 'heading',
  variant: 'captionBold',
  color: 'secondaryText',
})`
  margin: 4px 4px 8px;
`;

const RowCard = styled(Card)`
  padding-top: 0;
  padding-bottom: 0;
`;
