import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { RowList } from '../components/RowList';
import { Screen } from '../components/Screen';
import { useDescribeSpecies } from '../components/sightings/useDescribeSpecies';
import { SpeciesSummary, useSummaryLayout } from '../components/SpeciesSummary';
import { StackHeader } from '../components/StackHeader';
import { COMPACT_THUMBNAIL_WIDTH } from '../components/Thumbnail';
import { Touchable } from '../components/Touchable';
import { useBottomPadding } from '../components/useBottomPadding';
import { useColumnMargin } from '../components/useColumnMargin';
import type { StackScreenProps } from '../navigation/routes';
import { formatCount } from '../sightings/formatCount';
import { formatDate } from '../sightings/formatDates';
import type { Species } from '../species/schema';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectFilterSpeciesId, setSpeciesFilter } from '../store/listViewSlice';
import { selectSeenSpecies, selectSightings } from '../store/sightingsSelectors';
import { SPACING } from '../theme/metrics';

const ESTIMATED_OPTION_HEIGHT = 68;

interface FilterOption {
  speciesId: string | null;
  species: Species | null;
  title: string;
  detail: string;
}

function useFilterOptions(): FilterOption[] {
  const describeSpecies = useDescribeSpecies();
  const seenSpecies = useAppSelector(selectSeenSpecies);
  const totalCount = useAppSelector(selectSightings).length;
  const speciesOptions = seenSpecies.map(({ sightingCount, lastSighting }) => {
    const { speciesId, species, displayName } = describeSpecies(lastSighting);
    const detail = `${formatCount(sightingCount, 'sighting')} · last on ${formatDate(lastSighting.observedAt)}`;
    return { speciesId, species, title: displayName, detail };
  });
  return [
    { speciesId: null, species: null, title: 'All species', detail: formatCount(totalCount, 'sighting') },
    ...sortBy(speciesOptions, ({ title }) => deburr(title).toLowerCase()),
  ];
}

/** Every species that the user has seen, as the choices of the filter in My List. */
export function SightingFilterScreen({ navigation }: StackScreenProps<'SightingFilter'>): ReactElement {
  const dispatch = useAppDispatch();
  const filterSpeciesId = useAppSelector(selectFilterSpeciesId);
  const summaryLayout = useSummaryLayout();
  const options = useFilterOptions();
  const bottomPadding = useBottomPadding();
  const paddingHorizontal = useColumnMargin() + SPACING.lg;

  function applyFilter(speciesId: string | null): void {
    dispatch(setSpeciesFilter(speciesId));
    navigation.goBack();
  }

  function renderOption({ item: { speciesId, species, title, detail } }: { item: FilterOption }): ReactElement {
    const isSelected = speciesId === filterSpeciesId;
    return (
      <Touchable
        role="radio"
        aria-label={`${title}, ${detail}`}
        aria-checked={isSelected}
        onPress={() => applyFilter(speciesId)}
        style={[summaryLayout, isSelected && styles.selectedOption]}
      >
        <SpeciesSummary
          species={species}
          title={title}
          thumbnailWidth={COMPACT_THUMBNAIL_WIDTH}
          placeholderIcon={speciesId === null ? 'list' : undefined}
        >
          <AppText variant="small" color="textSecondary">
            {detail}
          </AppText>
        </SpeciesSummary>
        {isSelected && (
          <View style={styles.check}>
            <Icon name="check" color="primary" />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <Screen>
      <StackHeader title="Filter by species" onBack={navigation.goBack} />
      <RowList
        estimatedRowHeight={ESTIMATED_OPTION_HEIGHT}
        data={options}
        renderItem={renderOption}
        keyExtractor={option => option.speciesId ?? ''}
        contentContainerStyle={{ ...bottomPadding, paddingHorizontal }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  selectedOption: { paddingRight: SPACING.xxl },
  check: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
