import type { ReactElement } from 'react';
import { Image, type DimensionValue } from 'react-native';
import type { AssetPath } from '../species/schema';
import { createThemedStyles } from '../theme/createThemedStyles';
import { IMAGE_BOX, RADIUS } from '../theme/metrics';
import { useGuide } from './GuideProvider';

interface ThumbnailProps {
  asset: AssetPath;
  width: DimensionValue;
  isDimmed?: boolean;
}

/** A decorative picture on the image backdrop. The text beside it names its subject. */
export function Thumbnail({ asset, width, isDimmed = false }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { getImageSource } = useGuide();
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={getImageSource(asset)}
      resizeMode="contain"
      fadeDuration={0}
      style={[styles.image, { width }, isDimmed && styles.dimmed]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  image: { ...IMAGE_BOX, borderRadius: RADIUS.medium, backgroundColor: colors.imageBackdrop },
  dimmed: { opacity: 0.4 },
}));
