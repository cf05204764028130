import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { useDescribeSpecies } from '../../components/sightings/useDescribeSpecies';
import { useColumnMargin } from '../../components/useColumnMargin';
import { useStackNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFilterSpeciesId, selectViewMode, setViewMode, type ViewMode } from '../../store/listViewSlice';
import { selectLastSighting } from '../../store/sightingsSelectors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const MODE_SEGMENTS: Segment<ViewMode>[] = [
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'map', label: 'Map', icon: 'map' },
];
/** With large text, the icons would push the filter off the screen. */
const TEXT_ONLY_SEGMENTS = MODE_SEGMENTS.map(({ value, label }) => ({ value, label }));

export function ViewToolbar(): ReactElement {
  const dispatch = useAppDispatch();
  const mode = useAppSelector(selectViewMode);
  const filterSpeciesId = useAppSelector(selectFilterSpeciesId);
  const navigation = useStackNavigation();
  const describeSpecies = useDescribeSpecies();
  const { isLargeText } = useTheme();
  const paddingHorizontal = useColumnMargin() + SPACING.lg;
  const lastSighting = useAppSelector(state =>
    filterSpeciesId === null ? undefined : selectLastSighting(state, filterSpeciesId),
  );
  const filterLabel = lastSighting ? describeSpecies(lastSighting).displayName : 'All species';
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.controls, { paddingHorizontal }]}
      >
        <SegmentedControl
          label="View"
          segments={isLargeText ? TEXT_ONLY_SEGMENTS : MODE_SEGMENTS}
          selectedValue={mode}
          onSelect={selectedMode => dispatch(setViewMode(selectedMode))}
        />
        <Chip
          role="button"
          label={isLargeText && !lastSighting ? 'All' : filterLabel}
          accessibilityLabel={`Filter: ${filterLabel}`}
          trailingIcon="chevron-down"
          isSelected={filterSpeciesId !== null}
          onPress={() => navigation.navigate('SightingFilter')}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm, paddingBottom: SPACING.sm },
});
