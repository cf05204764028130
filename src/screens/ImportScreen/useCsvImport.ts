import { useState } from 'react';
import type { ImportPlan } from '../../sightings/csv/planImport';
import { useAppDispatch } from '../../store/hooks';
import { confirmImport, pickImportFile } from '../../store/importThunks';

export interface PlannedImport {
  status: 'planned';
  fileName: string;
  plan: ImportPlan;
  isWriting?: boolean;
  writeFailureMessage?: string;
}

export type ImportState =
  | { status: 'idle' }
  | { status: 'reading' }
  | { status: 'failed'; message: string }
  | PlannedImport
  | { status: 'imported'; addedCount: number; skippedCount: number };

interface CsvImport {
  state: ImportState;
  pickFile(): Promise<void>;
  confirm(plannedImport: PlannedImport): Promise<void>;
}

export function useCsvImport(): CsvImport {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  return {
    state,
    async pickFile() {
      setState({ status: 'reading' });
      const result = await dispatch(pickImportFile());
      setState(result.status === 'cancelled' ? state : result);
    },
    async confirm({ status, fileName, plan }) {
      setState({ status, fileName, plan, isWriting: true });
      const result = await dispatch(confirmImport(plan));
      setState(
        result.status === 'imported'
          ? { ...result, skippedCount: plan.rowErrors.length + plan.conflicts.length }
          : { status, fileName, plan, writeFailureMessage: result.message },
      );
    },
  };
}
