import { useState } from 'react';

/**
 * Returns `value`, or its last defined value once `retain` has been called. A screen that deletes
 * its own subject uses it to keep that subject on screen while it closes.
 */
export function useRetainedValue<Value>(value: Value | undefined): [Value | undefined, retain: () => void] {
  const [retainedValue, setRetainedValue] = useState<Value>();
  return [value ?? retainedValue, () => setRetainedValue(value)];
}
