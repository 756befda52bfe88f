import type { ReactElement, ReactNode } from 'react';
import type { FlatListProps, ScrollViewProps } from 'react-native';

import { FormScroll } from './FormScroll';
import { ScreenList } from '../screen/ScreenList';

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <FormScroll {...props} />;
}

/** A `ScreenList` whose header holds form fields. */
export function FormList<Item extends { id: string }>(props: FlatListProps<Item>): ReactNode {
  return <ScreenList renderScrollComponent={renderScrollView} {...props} />;
}
