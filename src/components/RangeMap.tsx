import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Species } from '../species/schema';
import { useAppSelector } from '../store/hooks';
import { selectLastFix } from '../store/locationSlice';
import { MAP_COLORS } from '../theme/colors';
import { useGuide } from './GuideProvider';
import { MapMarker } from './MapMarker';
import { RegionMap } from './RegionMap';

export function describeRangeMap(species: Species): string {
  return `Map of the approximate range of the ${species.commonName}`;
}

/** A species' range over the base map, with the user's position once there is a fix. */
export function RangeMap({ species }: { species: Species }): ReactElement {
  const { getImageSource } = useGuide();
  const fix = useAppSelector(selectLastFix);
  return (
    <View accessible role="img" aria-label={describeRangeMap(species)}>
      <RegionMap>
        <Image
          accessibilityIgnoresInvertColors
          source={getImageSource(species.mapImage)}
          tintColor={MAP_COLORS.range[species.dangerLevel]}
          style={styles.rangeLayer}
        />
        {fix && <MapMarker testID="fix-marker" position={[fix.longitude, fix.latitude]} color={MAP_COLORS.fix} />}
      </RegionMap>
    </View>
  );
}

const styles = StyleSheet.create({
  rangeLayer: { position: 'absolute', width: '100%', height: '100%' },
});
