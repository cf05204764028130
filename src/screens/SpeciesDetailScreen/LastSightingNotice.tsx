import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { formatDate } from '../../sightings/formatDates';
import { useAppSelector } from '../../store/hooks';
import { selectLastSighting } from '../../store/sightingsSelectors';

export function LastSightingNotice({ speciesId }: { speciesId: string }): ReactElement | null {
  const sighting = useAppSelector(state => selectLastSighting(state, speciesId));
  if (!sighting) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="notebook-pen"
      title={`You last saw one on ${formatDate(sighting.observedAt)}`}
      message={sighting.placeText || undefined}
    />
  );
}
