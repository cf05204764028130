import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RegionMap } from '../../components/RegionMap';
import { useOpenEditor } from '../../components/sightings/useOpenEditor';
import { useSafeWidth } from '../../components/useSafeWidth';
import { ZoomableView } from '../../components/ZoomableView';
import { useStackNavigation } from '../../navigation/routes';
import { clusterSightings, type ClusteredSightings, type SightingCluster } from '../../sightings/clusterSightings';
import { formatCount, formatNumber } from '../../sightings/formatCount';
import { MAP_ASPECT_RATIO } from '../../species/mapProjection';
import { useAppSelector } from '../../store/hooks';
import { selectFilteredSightings, selectLoadFailureMessage } from '../../store/sightingsSelectors';
import { CONTENT_COLUMN, MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { ClusterMarker } from './ClusterMarker';

/** The magnification that the markers of a zoomed map are sized and spaced for. */
const ZOOMED_SCALE = 2.5;
/** Wider screens get no more markers than this width does. */
const MAX_CLUSTERING_WIDTH = 480;

function describeOmissions({ noCoordinatesCount, offMapCount }: ClusteredSightings): string {
  const omissions = [
    noCoordinatesCount > 0 && `${formatNumber(noCoordinatesCount)} without coordinates`,
    offMapCount > 0 && `${formatNumber(offMapCount)} beyond this map`,
  ].filter(Boolean);
  return omissions.length > 0
    ? `Not shown: ${omissions.join(', ')}.`
    : 'Pinch to zoom. Tap a marker for its sightings.';
}

export function SightingsMap({ filterSpeciesId }: { filterSpeciesId: string | null }): ReactElement {
  const navigation = useStackNavigation();
  const openEditor = useOpenEditor();
  const sightings = useAppSelector(state => selectFilteredSightings(state, filterSpeciesId));
  const failureMessage = useAppSelector(selectLoadFailureMessage);
  const [isZoomed, setIsZoomed] = useState(false);
  const mapScale = useDeferredValue(isZoomed) ? ZOOMED_SCALE : 1;
  const minDistance = MIN_TARGET_SIZE / Math.min(useSafeWidth(), MAX_CLUSTERING_WIDTH) / mapScale;
  const clustered = useMemo(() => clusterSightings(sightings, minDistance), [sightings, minDistance]);
  const mappedCount = sightings.length - clustered.noCoordinatesCount - clustered.offMapCount;

  const openCluster = useCallback(
    (cluster: SightingCluster) => {
      if (cluster.sightings.length === 1) {
        openEditor(cluster.sightings[0].id);
      } else {
        navigation.navigate('MarkerSightings', { sightingIds: cluster.sightings.map(({ id }) => id) });
      }
    },
    [navigation, openEditor],
  );

  return (
    <>
      <ZoomableView aspectRatio={MAP_ASPECT_RATIO} onZoomChange={setIsZoomed}>
        <RegionMap>
          {clustered.clusters.map(cluster => (
            <ClusterMarker key={cluster.sightings[0].id} cluster={cluster} mapScale={mapScale} onPress={openCluster} />
          ))}
        </RegionMap>
      </ZoomableView>
      <View style={styles.legend}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.legendContent}>
          <AppText variant="smallStrong">{formatCount(mappedCount, 'sighting')} on the map</AppText>
          <AppText variant="caption" color="textSecondary">
            {describeOmissions(clustered)}
          </AppText>
          {failureMessage !== null && (
            <AppText variant="caption" color="dangerous">
              {failureMessage}
            </AppText>
          )}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { maxHeight: '35%' },
  legendContent: {
    ...CONTENT_COLUMN,
    justifyContent: 'center',
    minHeight: ADD_BUTTON_CLEARANCE,
    paddingVertical: SPACING.sm,
    paddingRight: ADD_BUTTON_CLEARANCE,
  },
});
