import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';

/** Shows `cover`, when there is one, over `children`, which stay mounted and keep their scroll position. */
export function Coverable({ cover, children }: PropsWithChildren<{ cover: ReactNode }>): ReactElement {
  const styles = useStyles();
  const isCovered = Boolean(cover);
  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={styles.fill}>
        {children}
      </View>
      {isCovered && <View style={styles.cover}>{cover}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1, overflow: 'hidden' },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
