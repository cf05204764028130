import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BusyState } from '../../components/BusyState';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SightingList } from '../../components/sightings/SightingList';
import { useOpenEditor } from '../../components/sightings/useOpenEditor';
import { useAppSelector } from '../../store/hooks';
import { selectFilterSpeciesId } from '../../store/listViewSlice';
import { selectListItems, selectLoadFailureMessage, selectLoadStatus } from '../../store/sightingsSelectors';
import { SPACING } from '../../theme/metrics';
import { ADD_BUTTON_CLEARANCE, AddButton } from './AddButton';
import { BackupNotices } from './BackupNotices';
import { CounterCard } from './CounterCard';
import { LoadFailureNotice } from './LoadFailureNotice';

export function ListContent(): ReactElement {
  const openEditor = useOpenEditor();
  const filterSpeciesId = useAppSelector(selectFilterSpeciesId);
  const items = useAppSelector(state => selectListItems(state, filterSpeciesId));
  const isReady = useAppSelector(selectLoadStatus) === 'ready';
  const failureMessage = useAppSelector(selectLoadFailureMessage);
  const isEmpty = isReady && items.length === 0;

  // An unread list has no counter and no empty state, since either would say that sightings are gone.
  const emptyState = isReady ? (
    <EmptyState icon="notebook-pen" title={'No sightings yet – add one from any species page or tap\u00a0+'}>
      <Button icon="plus" label="Add sighting" onPress={() => openEditor()} />
    </EmptyState>
  ) : (
    <BusyState message="Opening your list…" />
  );

  return (
    <SightingList
      items={items}
      filterSpeciesId={filterSpeciesId}
      floatingButton={isEmpty ? undefined : <AddButton />}
      paddingBottom={isEmpty ? 0 : ADD_BUTTON_CLEARANCE}
      emptyState={failureMessage === null ? emptyState : null}
      header={
        <View style={styles.header}>
          {isReady && !isEmpty && <CounterCard />}
          {failureMessage !== null && <LoadFailureNotice message={failureMessage} />}
          <BackupNotices />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
