import { useRef, useState } from 'react';

/** A press handler. When it returns a promise, the control shows progress until that settles. */
export type Action = () => unknown;

/** Returns `run`, which ignores calls while the promise of an earlier call is pending. */
export function usePendingAction(action: Action): { isPending: boolean; run: () => void } {
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second tap through before the next render.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function run(): void {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.finally(() => updatePending(false));
  }

  return { isPending, run };
}
