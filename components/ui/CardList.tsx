import { Children, isValidElement, type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { Card, Divider } from './Card';

const FIRST_PAINT_ROW_COUNT = 10;

/** A card of rows with dividers. Rows below the first screenful render after the first paint. */
export function CardList({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  const visibleRowCount = useDeferredValue(Infinity, FIRST_PAINT_ROW_COUNT);
  return (
    <Card>
      {rows.slice(0, visibleRowCount).map((row, index) => (
        <View key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </View>
      ))}
    </Card>
  );
}
