import type { ReactElement } from 'react';
import { BulletList } from '../../components/BulletList';
import { BusyState } from '../../components/BusyState';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCount } from '../../sightings/formatCount';
import type { ImportState, PlannedImport } from './useCsvImport';

const IMPORT_FACTS = [
  'You see what will be added before anything changes.',
  'Sightings already in your list are never replaced or doubled.',
  'Your own spreadsheet works too. Save it as CSV UTF-8, with at least a species and a date column.',
];

function Outcome({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return <EmptyState icon={icon} title={title} message={message} />;
}

/** Every state of an import other than its plan. */
export function ImportStatus({ state }: { state: Exclude<ImportState, PlannedImport> }): ReactElement {
  switch (state.status) {
    case 'idle':
      return (
        <>
          <EmptyState
            icon="file-input"
            title="Restore or add to your list"
            message="Choose a CSV file that you exported from Nyoka. If it's in an e-mail, save it to this phone first."
          />
          <Card>
            <BulletList items={IMPORT_FACTS} icon="check" variant="small" />
          </Card>
        </>
      );
    case 'reading':
      return <BusyState message="Reading your file…" />;
    case 'failed':
      return <Outcome icon="file-x" title="Nothing was imported" message={state.message} />;
    case 'imported':
      return (
        <Outcome
          icon="circle-check"
          title={`${formatCount(state.addedCount, 'sighting')} added`}
          message={
            state.skippedCount > 0
              ? `Left out: ${formatCount(state.skippedCount, 'row')} with an error or a conflict.`
              : 'Every sighting in the file is now in your list.'
          }
        />
      );
  }
}
