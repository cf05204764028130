import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useGuide } from '../../components/GuideProvider';
import { formatCount, formatNumber } from '../../sightings/formatCount';
import { useAppSelector } from '../../store/hooks';
import { selectSeenSpecies, selectSightings } from '../../store/sightingsSelectors';
import { SWATCH_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

export function CounterCard(): ReactElement {
  const { colors, isDark } = useTheme();
  const { catalog, findSpecies } = useGuide();
  const seenSpecies = useAppSelector(selectSeenSpecies);
  const sightingCount = useAppSelector(selectSightings).length;
  const guideCount = catalog.species.length;
  const listedCount = seenSpecies.filter(({ lastSighting }) => findSpecies(lastSighting.speciesId)).length;
  const hasUnlisted = listedCount < seenSpecies.length;

  const countText = formatNumber(seenSpecies.length);
  const caption = hasUnlisted ? 'species seen' : `of ${guideCount} species seen`;
  const detail =
    formatCount(sightingCount, 'sighting') +
    (hasUnlisted ? ` · ${listedCount} of the guide's ${guideCount} species` : '');
  // The dark theme's primary colour would glare over so large an area.
  const backgroundColor = isDark ? colors.primaryContainer : colors.primary;
  const textColor = isDark ? 'text' : 'onPrimary';

  return (
    <View
      accessible
      role="summary"
      aria-label={`${countText} ${caption}, ${detail}`}
      style={[styles.card, { backgroundColor }]}
    >
      <View style={styles.headline}>
        <AppText variant="display" color={textColor}>
          {countText}
        </AppText>
        <AppText color={textColor} style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <View style={styles.track}>
        {listedCount > 0 && <View style={[styles.progress, { width: `${(listedCount / guideCount) * 100}%` }]} />}
      </View>
      <AppText variant="small" color={textColor}>
        {detail}
      </AppText>
    </View>
  );
}

const TRACK_HEIGHT = 6;

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.medium },
  headline: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  caption: { flexShrink: 1 },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.full, backgroundColor: '#FFFFFF33' },
  progress: {
    minWidth: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.full,
    backgroundColor: SWATCH_COLORS.yellow,
  },
});
