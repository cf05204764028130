import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { DeleteSightingSheet } from '../../components/sightings/DeleteSightingSheet';
import { StackHeader } from '../../components/StackHeader';
import { useShowTab } from '../../components/useShowTab';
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
  const showTab = useShowTab();
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  /** Set once the sighting is saved or deleted, when leaving can lose nothing. */
  const isFinishedRef = useRef(false);

  function closeAfterSave(): void {
    isFinishedRef.current = true;
    showTab('MyList');
  }

  function closeAfterDelete(): void {
    isFinishedRef.current = true;
    setIsAskingToDelete(false);
    navigation.goBack();
  }

  const form = useSightingForm(storedSighting, route.params.speciesId, closeAfterSave);
  const { saveState } = form;
  const isSaving = saveState.status === 'saving';

  // During the write the editor stays, so that a failure is seen.
  usePreventRemove(form.hasChanges || isSaving, ({ data }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(data.action);
    } else if (!isSaving) {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function saveForm(): void {
    Keyboard.dismiss();
    form.save(form.values);
  }

  function askToDelete(): void {
    Keyboard.dismiss();
    setIsAskingToDelete(true);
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
      {storedSighting && isAskingToDelete && (
        <DeleteSightingSheet
          sighting={storedSighting}
          onDeleted={closeAfterDelete}
          onCancel={() => setIsAskingToDelete(false)}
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
