import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Copy, Cpu } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { SECTIONS } from '@/src/data/schemas/component';
import type { Rig } from '@/src/data/schemas/rig';
import { filterBySection } from '@/src/utils/rig/filterBySection';

import { ComponentRow } from './ComponentRow';
import { FloatingBar } from './FloatingBar';
import { ART_HEIGHT, RigHeader } from './RigHeader';

/** The rig's art and specs, scrolling beneath a top bar that holds `children`. */
export function RigOverview({ rig, children }: PropsWithChildren<{ rig: Rig }>): ReactNode {
  const { t } = useTranslation();
  const [isArtVisible, setIsArtVisible] = useState(true);
  const rows = SECTIONS.flatMap((section) => filterBySection(rig.components, section));
  return (
    <>
      <FloatingBar title={rig.name} isOverArt={isArtVisible}>
        {children}
      </FloatingBar>
      <ScreenList
        data={rows}
        initialNumToRender={5}
        onScroll={({ nativeEvent }) => setIsArtVisible(nativeEvent.contentOffset.y < ART_HEIGHT * 0.7)}
        renderItem={({ item, index }) => (
          <ComponentRow
            {...item}
            isFirst={item.section !== rows[index - 1]?.section}
            isLast={item.section !== rows[index + 1]?.section}
          />
        )}
        ListHeaderComponent={<RigHeader rig={rig} />}
        ListEmptyComponent={
          <Card>
            <ListRow icon={Cpu} title={t('rig.emptyTitle')} subtitle={t('rig.emptyBody')} />
          </Card>
        }
        ListFooterComponent={rows.length > 0 ? <Hint icon={Copy} text={t('rig.copyHint')} /> : null}
      />
    </>
  );
}
