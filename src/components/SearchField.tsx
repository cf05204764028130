import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { getNameIndex } from '../species/nameIndex';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { FONTS, getMaxFontScale, TYPOGRAPHY } from '../theme/typography';
import { useGuide } from './GuideProvider';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { catalog } = useGuide();
  const { colors, isLargeText } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search" color="textSecondary" size={18} />
      <TextInput
        aria-label="Search species"
        placeholder={isLargeText ? 'Search' : 'English, local or Latin name'}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChangeQuery}
        // Builds the index while the keyboard opens, and not on the first keystroke.
        onFocus={() => getNameIndex(catalog.species)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY.body.fontSize)}
        style={styles.input}
      />
      {query !== '' && <IconButton icon="x" label="Clear search" onPress={() => onChangeQuery('')} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
