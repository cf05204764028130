import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../sightings/formatCount';
import { exportRawData, type RawExportResult } from '../../store/exportThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadUserData } from '../../store/loadUserData';
import { selectLoadStatus, selectSightings } from '../../store/sightingsSelectors';

export function LoadFailureNotice({ message }: { message: string }): ReactElement {
  const dispatch = useAppDispatch();
  const isRetrying = useAppSelector(selectLoadStatus) === 'loading';
  const readCount = useAppSelector(selectSightings).length;
  const [hasRetried, setHasRetried] = useState(false);
  const [rawExport, setRawExport] = useState<RawExportResult | { status: 'idle' | 'busy' }>({ status: 'idle' });

  async function retryLoad(): Promise<void> {
    setHasRetried(false);
    await dispatch(loadUserData());
    setHasRetried(true);
  }

  async function startRawExport(): Promise<void> {
    setRawExport({ status: 'busy' });
    setRawExport(await dispatch(exportRawData()));
  }

  return (
    <>
      <Notice
        tone="danger"
        isAlert
        title={hasRetried ? "Still couldn't open your list" : "Couldn't open your list"}
        message={
          readCount > 0 ? `${message} Showing the ${formatCount(readCount, 'sighting')} that could be read.` : message
        }
        actions={
          <>
            <Button size="small" variant="surface" label="Try again" isBusy={isRetrying} onPress={retryLoad} />
            <Button
              size="small"
              variant="surface"
              label="Export raw data"
              isBusy={rawExport.status === 'busy'}
              onPress={startRawExport}
            />
          </>
        }
      />
      {rawExport.status === 'failed' && <Notice tone="danger" isAlert title={rawExport.message} />}
    </>
  );
}
