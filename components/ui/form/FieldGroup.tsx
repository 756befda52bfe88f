import { createContext, type PropsWithChildren, type ReactNode, use, useMemo, useState } from 'react';

interface FieldGroupState {
  isInSheet: boolean;
  /** The field focused last. It stays active after the keyboard closes, so its suggestions stay readable. */
  activeFieldId: string | null;
  setActiveFieldId: (fieldId: string | null) => void;
}

const FieldGroupContext = createContext<FieldGroupState | null>(null);

export function FieldGroup({
  isInSheet = false,
  children,
}: PropsWithChildren<{ isInSheet?: boolean }>): ReactNode {
  const [activeFieldId, setActiveFieldId] = useState<string | null>(null);
  const state = useMemo(() => ({ isInSheet, activeFieldId, setActiveFieldId }), [isInSheet, activeFieldId]);
  return <FieldGroupContext value={state}>{children}</FieldGroupContext>;
}

export function useFieldGroup(): FieldGroupState {
  const state = use(FieldGroupContext);
  if (!state) throw new Error('useFieldGroup requires a FieldGroup');
  return state;
}
