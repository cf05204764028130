import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDateAndPlace, formatSightingTitle } from '../../sightings/describeSighting';
import type { Sighting } from '../../sightings/schema';
import { AppText } from '../AppText';
import { SpeciesSummary, useSummaryLayout } from '../SpeciesSummary';
import { COMPACT_THUMBNAIL_WIDTH } from '../Thumbnail';
import { useDescribeSpecies } from './useDescribeSpecies';

/** A compact description of a sighting, which is not a control. */
export function SightingSummary({ sighting }: { sighting: Sighting }): ReactElement {
  const { species, displayName } = useDescribeSpecies()(sighting);
  const summaryLayout = useSummaryLayout();
  return (
    <View accessible style={summaryLayout}>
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
