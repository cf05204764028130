import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import type { TabParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectSightings } from '../../store/sightingsSelectors';
import { AddButton } from './AddButton';
import { ListContent } from './ListContent';
import { SightingsMap } from './SightingsMap';
import { useCsvExport } from './useCsvExport';
import { useListView } from './useListView';
import { ViewToolbar } from './ViewToolbar';

export function MyListScreen({ route }: BottomTabScreenProps<TabParamList, 'MyList'>): ReactElement {
  const view = useListView(route.params);
  const csvExport = useCsvExport();
  const exportState = csvExport.state;
  const hasSightings = useAppSelector(state => selectSightings(state).length > 0);

  return (
    <Screen>
      <TabHeader title="My List" />
      {hasSightings && <ViewToolbar view={view} />}
      <View style={styles.content}>
        {hasSightings && view.mode === 'map' ? (
          <SightingsMap filterSpeciesId={view.filterSpeciesId} />
        ) : (
          <ListContent view={view} csvExport={csvExport} />
        )}
        <AddButton />
      </View>
      {exportState.status === 'unknown' && (
        <ConfirmSheet
          title="Did the file go out?"
          message="Nyoka can't tell whether you sent or saved it."
          confirmLabel="Yes, it went out"
          cancelLabel="No, not yet"
          onConfirm={() => csvExport.confirmSent(exportState.exportedAt)}
          onCancel={csvExport.dismiss}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
