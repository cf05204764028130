import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useStackNavigation } from '../../navigation/routes';
import { formatDate } from '../../sightings/formatDates';
import { createDeviceTimestamp } from '../../sightings/timestamps';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { selectIsExportReminderDue, selectSightings } from '../../store/sightingsSelectors';
import { useCsvExport } from './useCsvExport';

export const BANNER_MESSAGE = 'This list lives only on this device. Export it regularly';

function formatBannerMessage(lastExportAt: string | null): string {
  return lastExportAt === null
    ? `${BANNER_MESSAGE}.`
    : `${BANNER_MESSAGE} – last done ${formatDate(createDeviceTimestamp(Date.parse(lastExportAt)))}.`;
}

/** The permanent banner, the outcome of an export, and the export reminder. */
export function BackupNotices(): ReactElement {
  const { state, start, confirmSent, dismiss } = useCsvExport();
  const navigation = useStackNavigation();
  const isEmpty = useAppSelector(rootState => selectSightings(rootState).length === 0);
  const isReminderDue = useAppSelector(selectIsExportReminderDue);
  const { lastExportAt } = useAppSelector(selectSettings);
  const isBusy = state.status === 'busy';
  const dismissButton = <Button size="small" variant="surface" label="OK" onPress={dismiss} />;

  return (
    <>
      <Notice
        tone="info"
        icon="smartphone"
        message={formatBannerMessage(lastExportAt)}
        actions={
          <>
            <Button
              size="small"
              variant="surface"
              label="Export CSV"
              isDisabled={isEmpty}
              isBusy={isBusy}
              onPress={start}
            />
            <Button size="small" variant="text" label="Import" onPress={() => navigation.navigate('Import')} />
          </>
        }
      />
      {state.status === 'sent' && (
        <Notice
          tone="success"
          isAlert
          title="List exported"
          message="Keep the file somewhere safe. You can import it on any phone with Nyoka."
          actions={dismissButton}
        />
      )}
      {state.status === 'failed' && <Notice tone="danger" isAlert title={state.message} actions={dismissButton} />}
      {state.status === 'unknown' && (
        <ConfirmSheet
          title="Did the file go out?"
          message="Nyoka can't tell whether you sent or saved it."
          confirmLabel="Yes, it went out"
          cancelLabel="No, not yet"
          onConfirm={() => confirmSent(state.exportedAt)}
          onCancel={dismiss}
        />
      )}
      {isReminderDue && (
        <Notice
          tone="warning"
          icon="bell"
          title="Time to export your list"
          message="Some sightings have gone more than 30 days without a backup."
          actions={<Button size="small" variant="surface" label="Export now" isBusy={isBusy} onPress={start} />}
        />
      )}
    </>
  );
}
