import type { PropsWithChildren, ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { MAP_ASPECT_RATIO } from '../species/mapProjection';
import { RADIUS } from '../theme/metrics';
import { useGuide } from './GuideProvider';

const BASE_MAP_ASSET = 'maps/base.webp';

/** The offline base map, as wide as its parent. `children` are layers and markers over it. */
export function RegionMap({ children }: PropsWithChildren): ReactElement {
  const { getImageSource } = useGuide();
  return (
    <View style={styles.map}>
      <Image accessibilityIgnoresInvertColors source={getImageSource(BASE_MAP_ASSET)} style={styles.base} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: MAP_ASPECT_RATIO, overflow: 'hidden', borderRadius: RADIUS.medium },
  base: { position: 'absolute', width: '100%', height: '100%' },
});
