import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { useGuide } from '../../components/GuideProvider';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useOpenCompare } from '../../components/useOpenCompare';
import { useSafeWidth } from '../../components/useSafeWidth';
import type { StackScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { Carousel } from './Carousel';
import { DetailHeader } from './DetailHeader';
import { SpeciesAccount } from './SpeciesAccount';

/** The scroll offset at which the carousel has moved under the header. */
const SOLID_HEADER_OFFSET = 160;
/** The carousel's share of the width, when it is beside the account. */
const SIDE_PANE_FRACTION = 0.42;

export function SpeciesDetailScreen({ navigation, route }: StackScreenProps<'SpeciesDetail'>): ReactElement {
  const species = useGuide().getSpecies(route.params.speciesId);
  const openCompare = useOpenCompare();
  const { isShort, isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const width = useSafeWidth();
  const carouselWidth = isShort ? Math.round(width * SIDE_PANE_FRACTION) : width;
  const [isScrolled, setIsScrolled] = useState(false);
  const buttonSize = isShort || isLargeText ? 'small' : 'regular';
  const carousel = <Carousel species={species} width={carouselWidth} />;

  return (
    <Screen>
      <DetailHeader
        title={species.commonName}
        width={carouselWidth}
        isSolid={isScrolled && !isShort}
        onBack={navigation.goBack}
      />
      <View style={[styles.panes, isShort && { marginTop: insets.top }]}>
        {isShort && <View style={{ width: carouselWidth }}>{carousel}</View>}
        <ScrollView
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SOLID_HEADER_OFFSET)}
          style={styles.scrollPane}
        >
          {!isShort && carousel}
          <SpeciesAccount species={species} />
        </ScrollView>
      </View>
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
  panes: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  scrollPane: { flex: 1 },
  action: { flexGrow: 1, paddingHorizontal: 10 },
});
