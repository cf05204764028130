import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { RowList } from '../components/RowList';
import { Screen } from '../components/Screen';
import { COMPACT_THUMBNAIL_WIDTH, SpeciesSummary } from '../components/sightings/SpeciesSummary';
import { useDescribeSpecies } from '../components/sightings/useDescribeSpecies';
import { StackHeader } from '../components/StackHeader';
import { Touchable } from '../components/Touchable';
import { useBottomPadding } from '../components/useBottomPadding';
import { useColumnMargin } from '../components/useColumnMargin';
import type { StackScreenProps } from '../navigation/routes';
import { formatCount } from '../sightings/formatCount';
import { formatDate } from '../sightings/formatDates';
import type { Species } from '../species/schema';
import { useAppSelector } from '../store/hooks';
import { selectSeenSpecies, selectSightings } from '../store/sightingsSelectors';
import { SPACING } from '../theme/metrics';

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
  return useMemo(() => {
    const speciesOptions = seenSpecies.map(({ sightingCount, lastSighting }) => {
      const { speciesId, species, displayName } = describeSpecies(lastSighting);
      const detail = `${formatCount(sightingCount, 'sighting')} · last on ${formatDate(lastSighting.observedAt)}`;
      return { speciesId, species, title: displayName, detail };
    });
    return [
      { speciesId: null, species: null, title: 'All species', detail: formatCount(totalCount, 'sighting') },
      ...sortBy(speciesOptions, ({ title }) => deburr(title).toLowerCase()),
    ];
  }, [describeSpecies, seenSpecies, totalCount]);
}

/** Every species that the user has seen, as the choices of the filter in My List. */
export function SightingFilterScreen({ navigation, route }: StackScreenProps<'SightingFilter'>): ReactElement {
  const options = useFilterOptions();
  const bottomPadding = useBottomPadding();
  const paddingHorizontal = useColumnMargin() + SPACING.lg;

  function renderOption({ item: { speciesId, species, title, detail } }: { item: FilterOption }): ReactElement {
    const isSelected = speciesId === route.params.speciesId;
    return (
      <Touchable
        role="radio"
        aria-label={`${title}, ${detail}`}
        aria-checked={isSelected}
        onPress={() => navigation.popTo('Tabs', { screen: 'MyList', params: { filterSpeciesId: speciesId } })}
        style={styles.option}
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
        {isSelected && <Icon name="check" color="primary" />}
      </Touchable>
    );
  }

  return (
    <Screen>
      <StackHeader title="Filter by species" onBack={navigation.goBack} />
      <RowList
        data={options}
        renderItem={renderOption}
        keyExtractor={option => option.speciesId ?? ''}
        contentContainerStyle={{ ...bottomPadding, paddingHorizontal }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 6 },
});
