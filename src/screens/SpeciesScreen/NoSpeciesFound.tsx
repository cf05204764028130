import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';

const TITLE = 'No species found';

interface NoSpeciesFoundProps {
  /** How many species match the search but not the filters. */
  filteredOutCount: number;
  onClearFilters(): void;
  onClearSearch(): void;
}

export function NoSpeciesFound({ filteredOutCount, onClearFilters, onClearSearch }: NoSpeciesFoundProps): ReactElement {
  useAnnouncement(TITLE);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
      {filteredOutCount > 0 ? (
        <EmptyState icon="search-x" title={TITLE} message={`Your filters hide ${filteredOutCount} species.`}>
          <Button variant="tonal" label="Clear filters" onPress={onClearFilters} />
        </EmptyState>
      ) : (
        <EmptyState icon="search-x" title={TITLE} message="Check the spelling, or try a local or scientific name.">
          <Button variant="tonal" label="Show all species" onPress={onClearSearch} />
        </EmptyState>
      )}
    </ScrollView>
  );
}
