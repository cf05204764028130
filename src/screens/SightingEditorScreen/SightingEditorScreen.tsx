import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { DeleteSightingSheet } from '../../components/sightings/DeleteSightingSheet';
import { StackHeader } from '../../components/StackHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectSightingById } from '../../store/sightingsSelectors';
import { EditorFooter } from './EditorFooter';
import { FormFields } from './FormFields';
import { OutsideRegionSheet } from './OutsideRegionSheet';
import { useSightingForm } from './useSightingForm';

export function SightingEditorScreen({ navigation, route }: StackScreenProps<'SightingEditor'>): ReactElement {
  // Kept as it was on opening, so that the screen stays intact while it closes after a delete.
  const [storedSighting] = useState(useAppSelector(state => selectSightingById(state, route.params.sightingId)));
  const form = useSightingForm(storedSighting, route.params.speciesId);
  const { saveState } = form;
  const [deleteStatus, setDeleteStatus] = useState<'idle' | 'asking' | 'deleted'>('idle');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const isSaving = saveState.status === 'saving';
  const isFinished = saveState.status === 'saved' || deleteStatus === 'deleted';
  // During the write the editor stays, so that a failure is seen.
  usePreventRemove(!isFinished && (form.hasChanges || isSaving), ({ data }) => {
    if (!isSaving) {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  // In an effect, because `usePreventRemove` lifts its block only after a render.
  useEffect(() => {
    if (saveState.status === 'saved') {
      const { id, speciesId } = saveState.sighting;
      navigation.popTo('Tabs', { screen: 'MyList', params: { savedSighting: { id, speciesId } } });
    } else if (deleteStatus === 'deleted') {
      navigation.goBack();
    }
  }, [navigation, saveState, deleteStatus]);

  function saveForm(): void {
    Keyboard.dismiss();
    form.save(form.values);
  }

  function askToDelete(): void {
    Keyboard.dismiss();
    setDeleteStatus('asking');
  }

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <Screen>
      <StackHeader title={storedSighting ? 'Edit sighting' : 'New sighting'} onBack={navigation.goBack} />
      <FormFields form={form} storedSighting={storedSighting} footerHeight={footerHeight} />
      <EditorFooter
        saveState={saveState}
        onSave={saveForm}
        onDelete={storedSighting && askToDelete}
        onHeightChange={setFooterHeight}
      />
      {saveState.status === 'outsideRegion' && <OutsideRegionSheet warning={saveState} form={form} />}
      {storedSighting && deleteStatus === 'asking' && (
        <DeleteSightingSheet
          sighting={storedSighting}
          onDeleted={() => setDeleteStatus('deleted')}
          onCancel={() => setDeleteStatus('idle')}
        />
      )}
      {blockedAction && (
        <ConfirmSheet
          title={storedSighting ? 'Discard your changes?' : 'Discard this sighting?'}
          message="What you entered hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => discardChanges(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
