import { Children, Fragment, isValidElement, type ReactNode, useDeferredValue } from 'react';
import type { ViewProps } from 'react-native';

import { Card, Divider } from './Card';

/** A card of rows with dividers. Those beyond `initialRowCount`, a screenful, render after the first paint. */
export function CardList({
  initialRowCount = 8,
  children,
  style,
}: ViewProps & { initialRowCount?: number }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  const visibleRowCount = useDeferredValue(Infinity, initialRowCount);
  return (
    <Card style={style}>
      {rows.slice(0, visibleRowCount).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
