import { useState } from 'react';
import { confirmExportSent, exportSightings, type ExportResult } from '../../store/exportThunks';
import { useAppDispatch } from '../../store/hooks';

type ExportState = { status: 'idle' } | { status: 'busy' } | ExportResult;

interface CsvExport {
  state: ExportState;
  start(): Promise<void>;
  /** Records the export that ended as `unknown`. */
  confirmSent(exportedAt: string): Promise<void>;
  dismiss(): void;
}

const UNRECORDED_MESSAGE = "Couldn't note that your list was exported, so you may be reminded again";

export function useCsvExport(): CsvExport {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  return {
    state,
    async start() {
      setState({ status: 'busy' });
      setState(await dispatch(exportSightings()));
    },
    async confirmSent(exportedAt) {
      setState({ status: 'busy' });
      const isRecorded = await dispatch(confirmExportSent(exportedAt));
      setState(isRecorded ? { status: 'sent' } : { status: 'failed', message: UNRECORDED_MESSAGE });
    },
    dismiss: () => setState({ status: 'idle' }),
  };
}
