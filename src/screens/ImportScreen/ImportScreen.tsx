import { usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { StackHeader } from '../../components/StackHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { formatCount } from '../../sightings/formatCount';
import { useAppDispatch } from '../../store/hooks';
import { setSpeciesFilter } from '../../store/listViewSlice';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { ImportStatus } from './ImportStatus';
import { PlanList } from './PlanList';
import { useCsvImport } from './useCsvImport';

export function ImportScreen({ navigation }: StackScreenProps<'Import'>): ReactElement {
  const dispatch = useAppDispatch();
  const { state, pickFile, confirm } = useCsvImport();
  // During the write the screen stays, so that its outcome is seen.
  usePreventRemove(state.status === 'planned' && state.isWriting === true, noop);

  function showWholeList(): void {
    dispatch(setSpeciesFilter(null));
    navigation.goBack();
  }

  function renderActions(): ReactElement {
    if (state.status === 'imported') {
      return <Button label="See my list" onPress={showWholeList} style={styles.action} />;
    }
    if (state.status === 'planned' && state.plan.toAdd.length > 0) {
      const { plan, isWriting, writeFailureMessage } = state;
      return (
        <>
          {writeFailureMessage !== undefined && (
            <Notice tone="danger" isAlert title={writeFailureMessage} style={styles.action} />
          )}
          <Button
            label={`Add ${formatCount(plan.toAdd.length, 'sighting')}`}
            isBusy={isWriting}
            onPress={() => confirm(state)}
            style={styles.action}
          />
        </>
      );
    }
    const label = state.status === 'planned' || state.status === 'failed' ? 'Choose another file' : 'Choose a file';
    return <Button label={label} isDisabled={state.status === 'reading'} onPress={pickFile} style={styles.action} />;
  }

  return (
    <Screen>
      <StackHeader title="Import" onBack={navigation.goBack} />
      {state.status === 'planned' ? (
        <PlanList fileName={state.fileName} plan={state.plan} />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <ImportStatus state={state} />
        </ScrollView>
      )}
      <ScreenFooter>{renderActions()}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xl },
  action: { width: '100%' },
});
