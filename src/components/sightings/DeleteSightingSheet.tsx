import { useState, type ReactElement } from 'react';
import type { Sighting } from '../../sightings/schema';
import { useAppDispatch } from '../../store/hooks';
import { deleteSighting } from '../../store/sightingThunks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { SightingSummary } from './SightingSummary';

interface DeleteSightingSheetProps {
  sighting: Sighting;
  onDeleted(): void;
  onCancel(): void;
}

/** Asks for confirmation and deletes `sighting`. It stays open until the write has succeeded. */
export function DeleteSightingSheet({ sighting, onDeleted, onCancel }: DeleteSightingSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function confirmDelete(): Promise<void> {
    setIsDeleting(true);
    setFailureMessage(null);
    const result = await dispatch(deleteSighting(sighting.id));
    if (result.status === 'deleted') {
      onDeleted();
    } else {
      setIsDeleting(false);
      setFailureMessage(result.message);
    }
  }

  function cancelUnlessDeleting(): void {
    if (!isDeleting) {
      onCancel();
    }
  }

  return (
    <Sheet title="Delete this sighting?" onClose={cancelUnlessDeleting}>
      <SightingSummary sighting={sighting} />
      {failureMessage === null ? (
        <AppText>This can't be undone.</AppText>
      ) : (
        <Notice tone="danger" isAlert title={failureMessage} />
      )}
      <Button variant="destructive" label="Delete sighting" isBusy={isDeleting} onPress={confirmDelete} />
      <Button variant="tonal" label="Keep it" isDisabled={isDeleting} onPress={onCancel} />
    </Sheet>
  );
}
