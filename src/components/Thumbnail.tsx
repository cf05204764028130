import type { ReactElement } from 'react';
import { Image, View, type DimensionValue } from 'react-native';
import type { AssetPath } from '../species/schema';
import { createThemedStyles } from '../theme/createThemedStyles';
import { IMAGE_ASPECT_RATIO, RADIUS } from '../theme/metrics';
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
    <View aria-hidden style={[styles.frame, { width }, isDimmed && styles.dimmed]}>
      <Image
        accessibilityIgnoresInvertColors
        source={getImageSource(asset)}
        resizeMode="contain"
        fadeDuration={0}
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    aspectRatio: IMAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.imageBackdrop,
  },
  image: { width: '92%', height: '92%' },
  dimmed: { opacity: 0.4 },
}));
