import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { SightingList } from '../components/sightings/SightingList';
import { StackHeader } from '../components/StackHeader';
import { useBottomPadding } from '../components/useBottomPadding';
import type { StackScreenProps } from '../navigation/routes';
import { formatCount } from '../sightings/formatCount';
import { createListItems } from '../sightings/listItems';
import { useAppSelector } from '../store/hooks';
import { selectSightings } from '../store/sightingsSelectors';

/** The sightings behind one marker of the map in My List. */
export function MarkerSightingsScreen({ navigation, route }: StackScreenProps<'MarkerSightings'>): ReactElement {
  const { sightingIds } = route.params;
  const allSightings = useAppSelector(selectSightings);
  const { paddingBottom } = useBottomPadding();
  const idSet = new Set(sightingIds);
  const sightings = allSightings.filter(({ id }) => idSet.has(id));

  return (
    <Screen>
      <StackHeader title={`${formatCount(sightings.length, 'sighting')} in this area`} onBack={navigation.goBack} />
      <SightingList
        items={createListItems(sightings)}
        paddingBottom={paddingBottom}
        emptyState={
          <EmptyState icon="map-pin" title="No sightings left here">
            <Button variant="tonal" label="Back to the map" onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
