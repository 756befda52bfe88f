import { useFocusEffect } from 'expo-router';
import {
  createContext,
  type Dispatch,
  type SetStateAction,
  use,
  useCallback,
  useEffect,
  useId,
  useRef,
} from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** The ids of a screen's open overlays, bottom first, and their setter. */
export const OverlayStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(null);

/** Makes the calling component modal: it covers its screen, and Android Back calls `onClose`. */
export function useOverlay(onClose: () => void): { isCovered: boolean } {
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error('A sheet or dialog must be rendered in the overlay prop of Screen');
  const [overlayIds, setOverlayIds] = stack;
  const overlayId = useId();

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  // The newest listener runs first, so resubscribing on each render would reorder stacked overlays.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onCloseRef.current();
        return true;
      });
      return () => subscription.remove();
    }, []),
  );

  return { isCovered: overlayIds.slice(0, -1).includes(overlayId) };
}
