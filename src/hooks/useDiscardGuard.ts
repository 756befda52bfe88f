import { type Href, router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useGoBack } from './useGoBack';

export interface DiscardPrompt {
  onConfirm: () => void;
  onClose: () => void;
}

export interface DiscardGuard {
  /** Set after the user has tried to leave with unsaved changes. */
  prompt: DiscardPrompt | null;
  /** Leaves without asking, after a save or delete: for `href`, or else back to the previous screen. */
  exitScreen: (href?: Href) => void;
}

/** Intercepts every way out of the screen (close button, Android Back, iOS swipe) while `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ href?: Href } | null>(null);

  usePreventRemove(hasChanges && exit === null, ({ data }) => setBlockedAction(data.action));

  // The guard reads its flag from the last render, so navigation waits for the render that clears it.
  useEffect(() => {
    if (exit?.href) router.dismissTo(exit.href);
    else if (exit) goBack();
  }, [exit, goBack]);

  function confirmExit(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
    onDiscard?.();
  }

  return {
    prompt: blockedAction && {
      onConfirm: () => confirmExit(blockedAction),
      onClose: () => setBlockedAction(null),
    },
    exitScreen: (href) => setExit({ href }),
  };
}
