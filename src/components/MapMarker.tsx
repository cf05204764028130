import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOnMap, projectToMap } from '../species/mapProjection';
import type { Position } from '../species/schema';
import { MAP_COLORS } from '../theme/colors';

const MARKER_SIZE = 16;

interface MapMarkerProps {
  position: Position;
  color: string;
  testID?: string;
}

export function MapMarker({ position, color, testID }: MapMarkerProps): ReactElement | null {
  if (!isOnMap(position)) {
    return null;
  }
  const { x, y } = projectToMap(position);
  return (
    <View
      testID={testID}
      style={[styles.marker, { left: `${x * 100}%`, top: `${y * 100}%`, backgroundColor: color }]}
    />
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: MAP_COLORS.markerOutline,
    boxShadow: '0 1px 3px #00000080',
  },
});
