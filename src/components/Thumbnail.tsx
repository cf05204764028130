import type { ReactElement } from 'react';
import { Image, View, type DimensionValue } from 'react-native';
import type { AssetPath } from '../species/schema';
import { createThemedStyles } from '../theme/createThemedStyles';
import { IMAGE_ASPECT_RATIO, IMAGE_BOX, RADIUS } from '../theme/metrics';
import { useGuide } from './GuideProvider';
import { Icon, type IconName } from './Icon';

export const ROW_THUMBNAIL_WIDTH = 112;
export const COMPACT_THUMBNAIL_WIDTH = 72;

interface ThumbnailProps {
  asset: AssetPath;
  width: DimensionValue;
  aspectRatio?: number;
  isDimmed?: boolean;
}

/** A decorative picture on the image backdrop. The text beside it names its subject. */
export function Thumbnail({
  asset,
  width,
  aspectRatio = IMAGE_ASPECT_RATIO,
  isDimmed = false,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { getImageSource } = useGuide();
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={getImageSource(asset)}
      resizeMode="contain"
      fadeDuration={0}
      style={[styles.image, { width, aspectRatio }, isDimmed && styles.dimmed]}
    />
  );
}

export function ThumbnailPlaceholder({ icon, width }: { icon: IconName; width: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.image, styles.placeholder, { width }]}>
      <Icon name={icon} color="textSecondary" size={24} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  image: { ...IMAGE_BOX, borderRadius: RADIUS.medium, backgroundColor: colors.imageBackdrop },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
  dimmed: { opacity: 0.4 },
}));
