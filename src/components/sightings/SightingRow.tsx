import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { appendPlace, formatDateAndPlace, formatSightingTitle } from '../../sightings/describeSighting';
import { formatDayAndTime } from '../../sightings/formatDates';
import type { Sighting } from '../../sightings/schema';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { SpeciesSummary } from './SpeciesSummary';
import { useDescribeSpecies } from './useDescribeSpecies';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SightingRowProps {
  sighting: Sighting;
  isHighlighted: boolean;
  onPress(sightingId: string): void;
  onDelete(sighting: Sighting): void;
  onSwipeStart(swipeable: SwipeableMethods | null): void;
}

export const SightingRow = memo(function SightingRow({
  sighting,
  isHighlighted,
  onPress,
  onDelete,
  onSwipeStart,
}: SightingRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { species, displayName } = useDescribeSpecies()(sighting);
  const title = formatSightingTitle(displayName, sighting.count);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedSightingId, setSwipedSightingId] = useState<string | null>(null);
  const isSwiped = swipedSightingId === sighting.id;

  // The list recycles this row for other sightings, which must not inherit the open swipe.
  useEffect(() => {
    if (swipedSightingId !== null && !isSwiped) {
      swipeableRef.current?.close();
      setSwipedSightingId(null);
    }
  }, [swipedSightingId, isSwiped]);

  function startSwipe(): void {
    setSwipedSightingId(sighting.id);
    onSwipeStart(swipeableRef.current);
  }

  function requestDelete(): void {
    swipeableRef.current?.close();
    onDelete(sighting);
  }

  function renderDeleteAction(): ReactElement {
    return (
      <View style={[styles.actions, isLargeText && styles.wideActions]}>
        {isSwiped && (
          <Touchable role="button" aria-label="Delete" onPress={requestDelete} style={styles.deleteButton}>
            <Icon glyph={Trash2} color="onEmergency" />
            <AppText variant="label" color="onEmergency">
              Delete
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={() => setSwipedSightingId(null)}
      childrenContainerStyle={styles.cover}
    >
      <Touchable
        role="button"
        testID="sighting-row"
        aria-label={[title, formatDateAndPlace(sighting), sighting.notes].filter(Boolean).join(', ')}
        accessibilityActions={DELETE_ACTIONS}
        onAccessibilityAction={() => onDelete(sighting)}
        onPress={isSwiped ? undefined : () => onPress(sighting.id)}
        style={[styles.row, isHighlighted && styles.highlighted]}
      >
        <SpeciesSummary species={species} title={title}>
          <AppText variant="small" color="textSecondary">
            {appendPlace(formatDayAndTime(sighting.observedAt), sighting)}
          </AppText>
          {sighting.notes !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {sighting.notes}
            </AppText>
          )}
        </SpeciesSummary>
      </Touchable>
    </Swipeable>
  );
});

const useStyles = createThemedStyles(colors => ({
  cover: { paddingHorizontal: SPACING.sm, backgroundColor: colors.background },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingVertical: 6, borderRadius: 20 },
  highlighted: { backgroundColor: colors.primaryContainer },
  actions: { width: 100, paddingVertical: 6, paddingRight: SPACING.lg },
  wideActions: { width: 128 },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.emergency,
  },
}));
