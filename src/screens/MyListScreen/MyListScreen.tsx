import type { ReactElement } from 'react';
import { Coverable } from '../../components/Coverable';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppSelector } from '../../store/hooks';
import { selectViewMode } from '../../store/listViewSlice';
import { selectSightings } from '../../store/sightingsSelectors';
import { ListContent } from './ListContent';
import { SightingsMap } from './SightingsMap';
import { ViewToolbar } from './ViewToolbar';

export function MyListScreen(): ReactElement {
  const hasSightings = useAppSelector(state => selectSightings(state).length > 0);
  const isMapShown = useAppSelector(selectViewMode) === 'map' && hasSightings;

  return (
    <Screen>
      <TabHeader title="My List" />
      {hasSightings && <ViewToolbar />}
      <Coverable cover={isMapShown && <SightingsMap />}>
        <ListContent />
      </Coverable>
    </Screen>
  );
}
