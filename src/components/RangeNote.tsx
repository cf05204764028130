import type { ReactElement } from 'react';
import { isOnMap } from '../species/mapProjection';
import { useAppSelector } from '../store/hooks';
import { selectLastFix } from '../store/locationSlice';
import { AppText } from './AppText';

/** The caption under a range map. */
export function RangeNote(): ReactElement {
  const fix = useAppSelector(selectLastFix);
  const isFixShown = fix !== null && isOnMap([fix.longitude, fix.latitude]);
  return (
    <AppText variant="caption" color="textSecondary">
      The range is approximate, and snakes do turn up outside it.{isFixShown && ' The blue dot is your last location.'}
    </AppText>
  );
}
