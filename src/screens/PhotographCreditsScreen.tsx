import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ChipRow } from '../components/ChipRow';
import { useGuide } from '../components/GuideProvider';
import { Notice } from '../components/Notice';
import { RowList } from '../components/RowList';
import { Screen } from '../components/Screen';
import { useServices } from '../components/ServicesContext';
import { StackHeader } from '../components/StackHeader';
import { useBottomPadding } from '../components/useBottomPadding';
import type { StackScreenProps } from '../navigation/routes';
import type { Photograph } from '../species/schema';
import { createThemedStyles } from '../theme/createThemedStyles';
import { CONTENT_COLUMN, SPACING } from '../theme/metrics';

const ESTIMATED_CREDIT_HEIGHT = 120;

export function PhotographCreditsScreen({ navigation }: StackScreenProps<'PhotographCredits'>): ReactElement {
  const styles = useStyles();
  const { catalog, getSpecies } = useGuide();
  const { openUrl } = useServices();
  const bottomPadding = useBottomPadding();
  const [unopenedUrl, setUnopenedUrl] = useState<string | null>(null);

  function openLink(url: string): void {
    openUrl(url).catch(() => setUnopenedUrl(url));
  }

  function renderCredit({ item }: { item: Photograph }): ReactElement {
    return (
      <View style={styles.credit}>
        <AppText variant="speciesName">{getSpecies(item.speciesId).commonName}</AppText>
        <AppText variant="small">{item.credit}</AppText>
        <ChipRow>
          <Button variant="tonal" size="small" label="Source" onPress={() => openLink(item.sourceUrl)} />
          <Button variant="tonal" size="small" label={item.license} onPress={() => openLink(item.licenseUrl)} />
        </ChipRow>
      </View>
    );
  }

  return (
    <Screen>
      <StackHeader title="Photograph credits" onBack={navigation.goBack} />
      <View style={styles.list}>
        {unopenedUrl !== null && <Notice tone="warning" isAlert title="Couldn't open the link" message={unopenedUrl} />}
        <RowList
          estimatedRowHeight={ESTIMATED_CREDIT_HEIGHT}
          data={catalog.photos.filter(photo => photo.kind === 'photograph')}
          keyExtractor={photo => photo.id}
          renderItem={renderCredit}
          contentContainerStyle={bottomPadding}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { ...CONTENT_COLUMN, flex: 1 },
  credit: { gap: SPACING.xs, paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
