import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';

import { type AppTheme, useTheme } from '@/context/ThemeContext';

/** Returns a hook for the style sheet that `defineStyles` describes. The sheet is created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const getStyles = weakMapMemoize((theme: AppTheme) => StyleSheet.create(defineStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
