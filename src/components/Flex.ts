import styled from 'styled-components/native';

export const Column = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 0 }) => $gap}px;
`;

export const CenteredColumn = styled(Column)`
  align-items: center;
`;

/** A column that takes the free width of a row. */
export const FillColumn = styled(Column)`
  flex: 1;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

/** Pushes its children apart, and stacks them when they do not fit side by side. */
export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
`;
