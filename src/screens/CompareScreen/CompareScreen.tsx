import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useGuide } from '../../components/GuideProvider';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { selectSlots } from '../../store/compareSlice';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Comparison } from './Comparison';
import { NameRow } from './NameRow';
import { SlotRow } from './SlotRow';
import { CommonConfusions, LookAlikeSuggestions } from './suggestions';

const MAX_COMPARISON_WIDTH = 960;
/** The names stay in view, so that a column is never read for the wrong snake. */
const NAME_ROW_INDEX = 1;

export function CompareScreen(): ReactElement {
  const { getSpecies } = useGuide();
  const { isLargeText } = useTheme();
  const slots = useAppSelector(selectSlots);
  const speciesA = slots.A === null ? null : getSpecies(slots.A);
  const speciesB = slots.B === null ? null : getSpecies(slots.B);
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [slots]);

  return (
    <Screen>
      <TabHeader title="Compare" />
      <ScrollView
        ref={scrollViewRef}
        stickyHeaderIndices={isLargeText ? undefined : [NAME_ROW_INDEX]}
        contentContainerStyle={styles.content}
      >
        <SlotRow speciesA={speciesA} speciesB={speciesB} />
        <NameRow speciesA={speciesA} speciesB={speciesB} />
        {speciesA && speciesB && <Comparison pair={[speciesA, speciesB]} />}
        {speciesA && !speciesB && <LookAlikeSuggestions species={speciesA} emptySlot="B" />}
        {!speciesA && speciesB && <LookAlikeSuggestions species={speciesB} emptySlot="A" />}
        {!speciesA && !speciesB && <CommonConfusions />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_COMPARISON_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});
