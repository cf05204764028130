import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';
import type { Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Returns a hook that gives the style sheet for the current colours. Each sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyleSheet = memoize((colors: Colors) => StyleSheet.create(getStyles(colors)));
  return function useStyles() {
    return getStyleSheet(useTheme().colors);
  };
}
