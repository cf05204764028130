import clamp from 'lodash/clamp';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RegionMap } from '../../components/RegionMap';
import { useOpenEditor } from '../../components/sightings/useOpenEditor';
import { ZoomableView } from '../../components/ZoomableView';
import { fitContent } from '../../components/zoomMath';
import { useStackNavigation } from '../../navigation/routes';
import { clusterSightings, type ClusteredSightings, type SightingCluster } from '../../sightings/clusterSightings';
import { formatCount, formatNumber } from '../../sightings/formatCount';
import { MAP_ASPECT_RATIO } from '../../species/mapProjection';
import { useAppSelector } from '../../store/hooks';
import { selectFilterSpeciesId } from '../../store/listViewSlice';
import { selectFilteredSightings, selectLoadFailureMessage } from '../../store/sightingsSelectors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CONTENT_COLUMN, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { ADD_BUTTON_CLEARANCE, AddButton } from './AddButton';
import { BANNER_MESSAGE } from './BackupNotices';
import { ClusterMarker } from './ClusterMarker';

/** Zooming in further splits no more markers, which bounds their number. */
const MAX_CLUSTERING_SCALE = 2.5;
/** A wider map gets no more markers than one of this width. */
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

export function SightingsMap(): ReactElement {
  const styles = useStyles();
  const { isShort } = useTheme();
  const navigation = useStackNavigation();
  const openEditor = useOpenEditor();
  const sightings = useAppSelector(state => selectFilteredSightings(state, selectFilterSpeciesId(state)));
  const failureMessage = useAppSelector(selectLoadFailureMessage);
  const [gestureScale, setGestureScale] = useState(1);
  const mapScale = useDeferredValue(gestureScale);
  const [mapWidth, setMapWidth] = useState(0);
  const minDistance =
    MIN_TARGET_SIZE / clamp(mapWidth, MIN_TARGET_SIZE, MAX_CLUSTERING_WIDTH) / Math.min(mapScale, MAX_CLUSTERING_SCALE);
  const clustered = clusterSightings(sightings, minDistance);
  const mappedCount = sightings.length - clustered.noCoordinatesCount - clustered.offMapCount;

  function openCluster(cluster: SightingCluster): void {
    if (cluster.sightings.length === 1) {
      openEditor(cluster.sightings[0].id);
    } else {
      navigation.navigate('MarkerSightings', { sightingIds: cluster.sightings.map(({ id }) => id) });
    }
  }

  return (
    <View style={[styles.container, isShort && styles.sideBySide]}>
      <View
        testID="sightings-map"
        onLayout={({ nativeEvent }) => setMapWidth(fitContent(nativeEvent.layout, MAP_ASPECT_RATIO).width)}
        style={styles.frame}
      >
        <ZoomableView aspectRatio={MAP_ASPECT_RATIO} onScaleChange={setGestureScale}>
          <RegionMap>
            {clustered.clusters.map(cluster => (
              <ClusterMarker
                key={cluster.sightings[0].id}
                cluster={cluster}
                mapScale={mapScale}
                onPress={openCluster}
              />
            ))}
          </RegionMap>
        </ZoomableView>
      </View>
      <View style={isShort ? styles.sideLegend : styles.legend}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.legendContent}>
          <AppText variant="smallStrong">{formatCount(mappedCount, 'sighting')} on the map</AppText>
          <AppText variant="caption" color="textSecondary">
            {describeOmissions(clustered)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {BANNER_MESSAGE}.
          </AppText>
          {failureMessage !== null && (
            <AppText variant="caption" color="dangerous">
              {failureMessage}
            </AppText>
          )}
        </ScrollView>
      </View>
      <AddButton />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.surfaceMuted,
  },
  sideBySide: { flexDirection: 'row', paddingBottom: SPACING.sm },
  sideLegend: { width: '42%' },
  legend: { maxHeight: '35%' },
  legendContent: {
    ...CONTENT_COLUMN,
    justifyContent: 'center',
    minHeight: ADD_BUTTON_CLEARANCE,
    paddingVertical: SPACING.sm,
    paddingRight: ADD_BUTTON_CLEARANCE,
  },
}));
