import type { ReactElement } from 'react';
import { appendPlace, formatSightingTitle } from '../../sightings/describeSighting';
import { formatDayAndTime } from '../../sightings/formatDates';
import type { Sighting } from '../../sightings/schema';
import { useAppSelector } from '../../store/hooks';
import { selectHighlightedSighting } from '../../store/listViewSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SpeciesSummary, useSummaryLayout } from '../SpeciesSummary';
import { Touchable } from '../Touchable';
import { SwipeToReveal } from './SwipeToReveal';
import { useDescribeSpecies } from './useDescribeSpecies';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const ACTION_WIDTH = 100;
const LARGE_TEXT_ACTION_WIDTH = 128;

interface SightingRowProps {
  sighting: Sighting;
  isSwiped: boolean;
  onPress(sightingId: string): void;
  onDelete(sighting: Sighting): void;
  /** Receives `null` when the row closes. */
  onSwipe(sightingId: string | null): void;
}

export function SightingRow({ sighting, isSwiped, onPress, onDelete, onSwipe }: SightingRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const summaryLayout = useSummaryLayout();
  const isHighlighted = useAppSelector(state => selectHighlightedSighting(state) === sighting);
  const { species, displayName } = useDescribeSpecies()(sighting);
  const title = formatSightingTitle(displayName, sighting.count);
  const dateAndPlace = appendPlace(formatDayAndTime(sighting.observedAt), sighting);

  return (
    <SwipeToReveal
      isOpen={isSwiped}
      onOpenChange={isOpen => onSwipe(isOpen ? sighting.id : null)}
      actionWidth={isLargeText ? LARGE_TEXT_ACTION_WIDTH : ACTION_WIDTH}
      action={
        <Touchable role="button" aria-label="Delete" onPress={() => onDelete(sighting)} style={styles.deleteButton}>
          <Icon name="trash-2" color="onEmergency" />
          <AppText variant="label" color="onEmergency">
            Delete
          </AppText>
        </Touchable>
      }
    >
      <Touchable
        role="button"
        testID="sighting-row"
        aria-label={[title, dateAndPlace, sighting.notes].filter(Boolean).join(', ')}
        accessibilityActions={DELETE_ACTIONS}
        onAccessibilityAction={() => onDelete(sighting)}
        // The release that ends a swipe is not a press.
        onPress={isSwiped ? undefined : () => onPress(sighting.id)}
        style={[summaryLayout, styles.row, isHighlighted && styles.highlighted]}
      >
        <SpeciesSummary species={species} title={title}>
          <AppText variant="small" color="textSecondary">
            {dateAndPlace}
          </AppText>
          {sighting.notes !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {sighting.notes}
            </AppText>
          )}
        </SpeciesSummary>
      </Touchable>
    </SwipeToReveal>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { marginHorizontal: SPACING.sm, paddingHorizontal: SPACING.sm, borderRadius: 20 },
  highlighted: { backgroundColor: colors.primaryContainer },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginVertical: 6,
    marginRight: SPACING.lg,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.emergency,
  },
}));
