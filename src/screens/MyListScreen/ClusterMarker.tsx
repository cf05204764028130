import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { SightingCluster } from '../../sightings/clusterSightings';
import { MAP_COLORS } from '../../theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';

interface ClusterMarkerProps {
  cluster: SightingCluster;
  /** The map's magnification, which the marker cancels. */
  mapScale: number;
  onPress(cluster: SightingCluster): void;
}

export function ClusterMarker({ cluster, mapScale, onPress }: ClusterMarkerProps): ReactElement {
  const { point, sightings } = cluster;
  const { placeText } = sightings[0];
  const countText = sightings.length < 1000 ? String(sightings.length) : `${Math.floor(sightings.length / 1000)}k+`;
  const label = `${countText} ${sightings.length === 1 ? 'sighting' : 'sightings'}`;
  return (
    <Touchable
      role="button"
      testID="sighting-marker"
      aria-label={placeText === '' ? label : `${label} around ${placeText}`}
      onPress={() => onPress(cluster)}
      style={[
        styles.target,
        { left: `${point.x * 100}%`, top: `${point.y * 100}%`, transform: [{ scale: 1 / mapScale }] },
      ]}
    >
      <View style={styles.disc}>
        <AppText variant="label" maxFontSizeMultiplier={1} numberOfLines={1} style={styles.count}>
          {countText}
        </AppText>
      </View>
    </Touchable>
  );
}

const DISC_SIZE = 28;

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginLeft: -MIN_TARGET_SIZE / 2,
    marginTop: -MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    minWidth: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: MAP_COLORS.markerOutline,
    backgroundColor: MAP_COLORS.marker,
    boxShadow: '0 1px 3px #00000060',
  },
  // The count has a fixed size, like the map's own labels. The list behind the marker shows it at the user's size.
  count: { fontSize: 11, color: MAP_COLORS.markerOutline },
});
