import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Species } from '../../species/schema';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IMAGE_ASPECT_RATIO, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { ROW_THUMBNAIL_WIDTH } from '../SpeciesRow';
import { Thumbnail } from '../Thumbnail';

export const COMPACT_THUMBNAIL_WIDTH = 72;

interface SpeciesSummaryProps extends PropsWithChildren {
  /** `null` shows `placeholderIcon` in place of the thumbnail. */
  species: Species | null;
  title: string;
  thumbnailWidth?: number;
  placeholderIcon?: IconName;
}

/** A thumbnail beside a title, for a species that the guide may not list. `children` go under the title. */
export function SpeciesSummary({
  species,
  title,
  thumbnailWidth = ROW_THUMBNAIL_WIDTH,
  placeholderIcon = 'circle-question-mark',
  children,
}: SpeciesSummaryProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={isLargeText ? styles.stacked : styles.sideBySide}>
      {species ? (
        <Thumbnail asset={species.thumbnail} width={thumbnailWidth} />
      ) : (
        <View style={[styles.placeholder, { width: thumbnailWidth }]}>
          <Icon name={placeholderIcon} color="textSecondary" size={24} />
        </View>
      )}
      <View style={!isLargeText && styles.text}>
        <AppText variant="speciesName">{title}</AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  sideBySide: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.xs },
  text: { flex: 1, gap: 2 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: IMAGE_ASPECT_RATIO,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.surfaceMuted,
  },
}));
