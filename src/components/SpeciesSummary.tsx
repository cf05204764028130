import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Species } from '../species/schema';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { ROW_THUMBNAIL_WIDTH, Thumbnail, ThumbnailPlaceholder } from './Thumbnail';

interface SpeciesSummaryProps extends PropsWithChildren {
  /** `null` shows `placeholderIcon` in place of the thumbnail. */
  species: Species | null;
  title: string;
  thumbnailWidth?: number;
  placeholderIcon?: IconName;
  isDimmed?: boolean;
}

/** The style for the parent of a `SpeciesSummary`: a row, or a column when the text is large. */
export function useSummaryLayout(): ViewStyle {
  return useTheme().isLargeText ? styles.stacked : styles.sideBySide;
}

/** A thumbnail and a title, with `children` under the title. Its parent takes the style of `useSummaryLayout`. */
export function SpeciesSummary({
  species,
  title,
  thumbnailWidth = ROW_THUMBNAIL_WIDTH,
  placeholderIcon = 'circle-question-mark',
  isDimmed = false,
  children,
}: SpeciesSummaryProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <>
      {species ? (
        <Thumbnail asset={species.thumbnail} width={thumbnailWidth} isDimmed={isDimmed} />
      ) : (
        <ThumbnailPlaceholder icon={placeholderIcon} width={thumbnailWidth} />
      )}
      <View style={!isLargeText && styles.text}>
        <AppText variant="speciesName" color={isDimmed ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  stacked: { gap: SPACING.xs, paddingVertical: SPACING.md },
  text: { flex: 1, paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
});
