import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { DangerousLookAlikeNotice } from '../components/DangerousLookAlikeNotice';
import { DangerSummary } from '../components/DangerSummary';
import { useGuide } from '../components/GuideProvider';
import { SheetPanel } from '../components/SheetPanel';
import { SpeciesSummary, useSummaryLayout } from '../components/SpeciesSummary';
import type { StackScreenProps } from '../navigation/routes';

export function LockedSpeciesScreen({ navigation, route }: StackScreenProps<'LockedSpecies'>): ReactElement {
  const { getSpecies, catalog, unlockedSpecies } = useGuide();
  const species = getSpecies(route.params.speciesId);
  const summaryLayout = useSummaryLayout();
  return (
    <SheetPanel title="Available in full edition" onClose={navigation.goBack}>
      <View style={summaryLayout}>
        <SpeciesSummary species={species} title={species.commonName}>
          <AppText variant="scientificName" color="textSecondary">
            {species.scientificName}
          </AppText>
        </SpeciesSummary>
      </View>
      <DangerSummary species={species} />
      <DangerousLookAlikeNotice speciesList={[species]} />
      <AppText color="textSecondary">
        This free edition covers {unlockedSpecies.length} of the best-known snakes. The full edition has pictures, maps
        and accounts of all {catalog.species.length}.
      </AppText>
      <Button variant="tonal" label="OK" onPress={navigation.goBack} />
    </SheetPanel>
  );
}
