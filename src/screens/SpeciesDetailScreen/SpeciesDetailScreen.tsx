import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useGuide } from '../../components/GuideProvider';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useOpenCompare } from '../../components/useOpenCompare';
import type { StackScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { Carousel } from './Carousel';
import { DetailHeader } from './DetailHeader';
import { SpeciesAccount } from './SpeciesAccount';

/** The scroll offset at which the carousel has moved under the header. */
const SOLID_HEADER_OFFSET = 160;

export function SpeciesDetailScreen({ navigation, route }: StackScreenProps<'SpeciesDetail'>): ReactElement {
  const species = useGuide().getSpecies(route.params.speciesId);
  const openCompare = useOpenCompare();
  const { isLargeText } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const buttonSize = isLargeText ? 'small' : 'regular';

  return (
    <Screen>
      <DetailHeader title={species.commonName} isSolid={isScrolled} onBack={navigation.goBack} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SOLID_HEADER_OFFSET)}
      >
        <Carousel species={species} />
        <SpeciesAccount species={species} />
      </ScrollView>
      <ScreenFooter>
        <Button
          variant="tonal"
          size={buttonSize}
          label="Compare with…"
          onPress={() => openCompare({ A: species.id, B: null })}
          style={styles.action}
        />
        <Button
          size={buttonSize}
          label="Add sighting"
          onPress={() => navigation.navigate('SightingEditor', { speciesId: species.id })}
          style={styles.action}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: 10 },
});
