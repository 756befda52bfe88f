import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SuggestionField } from '@/components/ui/form/SuggestionField';
import type { TextFieldProps } from '@/components/ui/form/TextField';
import type { CatalogEntry } from '@/src/data/catalog/types';
import type { ComponentType } from '@/src/data/schemas/component';
import { getCatalogIndex, searchCatalog } from '@/src/utils/catalog/search/searchCatalog';
import { formatCatalogDetail } from '@/src/utils/format/formatComponent';

interface CatalogFieldProps extends TextFieldProps {
  type: ComponentType;
  query?: string;
  onPick: (entry: CatalogEntry) => void;
}

/** A text field that suggests catalog entries of `type`. */
export function CatalogField({ type, ...fieldProps }: PropsWithChildren<CatalogFieldProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <SuggestionField
      search={(query) => searchCatalog(type, query)}
      formatDetail={(entry) => formatCatalogDetail(entry, t)}
      onFocus={() => getCatalogIndex(type)}
      {...fieldProps}
    />
  );
}
