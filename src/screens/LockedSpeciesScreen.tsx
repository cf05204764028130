import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { DangerousLookAlikeNotice } from '../components/DangerousLookAlikeNotice';
import { DangerSummary } from '../components/DangerSummary';
import { useGuide } from '../components/GuideProvider';
import { SheetPanel } from '../components/SheetPanel';
import { ROW_THUMBNAIL_WIDTH } from '../components/SpeciesRow';
import { Thumbnail } from '../components/Thumbnail';
import type { StackScreenProps } from '../navigation/routes';
import { SPACING } from '../theme/metrics';

export function LockedSpeciesScreen({ navigation, route }: StackScreenProps<'LockedSpecies'>): ReactElement {
  const { getSpecies, catalog, unlockedSpecies } = useGuide();
  const species = getSpecies(route.params.speciesId);
  return (
    <SheetPanel title="Available in full edition" onClose={navigation.goBack}>
      <View style={styles.species}>
        <Thumbnail asset={species.thumbnail} width={ROW_THUMBNAIL_WIDTH} />
        <View style={styles.names}>
          <AppText variant="heading">{species.commonName}</AppText>
          <AppText variant="scientificName" color="textSecondary">
            {species.scientificName}
          </AppText>
        </View>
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

const styles = StyleSheet.create({
  species: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  names: { flexGrow: 1, flexShrink: 1 },
});
