import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateAndPlace, formatSightingTitle } from '../../sightings/describeSighting';
import type { Sighting } from '../../sightings/schema';
import { AppText } from '../AppText';
import { COMPACT_THUMBNAIL_WIDTH, SpeciesSummary } from './SpeciesSummary';
import { useDescribeSpecies } from './useDescribeSpecies';

/** A compact description of a sighting, which is not a control. */
export function SightingSummary({ sighting }: { sighting: Sighting }): ReactElement {
  const { species, displayName } = useDescribeSpecies()(sighting);
  return (
    <View accessible style={styles.row}>
      <SpeciesSummary
        species={species}
        title={formatSightingTitle(displayName, sighting.count)}
        thumbnailWidth={COMPACT_THUMBNAIL_WIDTH}
      >
        <AppText variant="small" color="textSecondary">
          {formatDateAndPlace(sighting)}
        </AppText>
      </SpeciesSummary>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
