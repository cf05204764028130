import { useMemo, useState, type ReactElement } from 'react';
import { Coverable } from '../../components/Coverable';
import { useGuide } from '../../components/GuideProvider';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import type { DangerLevel, Family } from '../../species/schema';
import { matchSpeciesNames } from '../../species/searchSpecies';
import { passesFilters } from '../../species/speciesListItems';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNearbyLocality, setNearbyLocality } from '../../store/locationSlice';
import { FilterBar } from './FilterBar';
import { NoSpeciesFound } from './NoSpeciesFound';
import { SearchResults } from './SearchResults';
import { SpeciesList } from './SpeciesList';

export function SpeciesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { catalog } = useGuide();
  const [query, setQuery] = useState('');
  const [family, setFamily] = useState<Family | null>(null);
  const [dangerLevel, setDangerLevel] = useState<DangerLevel | null>(null);
  const locality = useAppSelector(selectNearbyLocality);
  const filters = useMemo(() => ({ family, dangerLevel, locality }), [family, dangerLevel, locality]);

  // The lists return to their tops when these change, so they must not change with other renders.
  const speciesList = useMemo(
    () => catalog.species.filter(species => passesFilters(species, filters)),
    [catalog, filters],
  );
  const nameMatches = useMemo(() => matchSpeciesNames(catalog.species, query), [catalog, query]);
  const matches = useMemo(
    () => nameMatches.filter(match => passesFilters(match.species, filters)),
    [nameMatches, filters],
  );

  function clearFilters(): void {
    setFamily(null);
    setDangerLevel(null);
    dispatch(setNearbyLocality(null));
  }

  function renderCover(): ReactElement | null {
    if (matches.length === 0) {
      return (
        <NoSpeciesFound
          filteredOutCount={nameMatches.length}
          onClearFilters={clearFilters}
          onClearSearch={() => setQuery('')}
        />
      );
    }
    return query.trim() === '' ? null : <SearchResults matches={matches} />;
  }

  return (
    <Screen>
      <TabHeader title="Species" />
      <FilterBar
        searchField={<SearchField query={query} onChangeQuery={setQuery} />}
        filters={filters}
        onChangeFamily={setFamily}
        onChangeDangerLevel={setDangerLevel}
      />
      <Coverable cover={renderCover()}>
        <SpeciesList speciesList={speciesList} />
      </Coverable>
    </Screen>
  );
}
