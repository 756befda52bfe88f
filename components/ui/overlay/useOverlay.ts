import { useFocusEffect } from 'expo-router';
import {
  createContext,
  type Dispatch,
  type SetStateAction,
  use,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { BackHandler, Keyboard } from 'react-native';

export const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Makes the calling component modal: it covers its screen, and Android Back calls `onClose`. */
export function useOverlay(onClose: () => void): void {
  const setOverlayCount = use(OverlayCountContext);
  if (!setOverlayCount) throw new Error('A sheet or dialog must be rendered in the overlay prop of Screen');

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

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
}
