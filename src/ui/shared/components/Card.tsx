import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column, type LayoutProps } from './Layout';

const Surface = styled(Column)`
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function Card({ padding = 'lg', ...layoutProps }: LayoutProps): ReactElement {
  return <Surface padding={padding} {...layoutProps} />;
}

export const Divider = styled.View<{ $inset?: boolean }>`
  height: 1px;
  margin: 0 ${({ theme, $inset }) => ($inset ? theme.spacing.md : 0)}px;
  background-color: ${({ theme }) => theme.colors.border};
`;

/** A card of rows with dividers between them. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding="none">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider $inset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const Segment = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  overflow: hidden;
  border-color: ${({ theme }) => theme.colors.border};
  border-left-width: 1px;
  border-right-width: 1px;
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-bottom-width: ${({ $isLast }) => ($isLast ? 1 : 0)}px;
  border-top-left-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radius.card : 0)}px;
  border-top-right-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radius.card : 0)}px;
  border-bottom-left-radius: ${({ theme, $isLast }) => ($isLast ? theme.radius.card : 0)}px;
  border-bottom-right-radius: ${({ theme, $isLast }) => ($isLast ? theme.radius.card : 0)}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list that looks like a `CardList`. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  return (
    <Segment $isFirst={isFirst} $isLast={isLast}>
      {!isFirst && <Divider $inset />}
      {children}
    </Segment>
  );
}
