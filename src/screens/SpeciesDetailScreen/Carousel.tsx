import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { useGuide } from '../../components/GuideProvider';
import { Icon } from '../../components/Icon';
import { Pager } from '../../components/Pager';
import { PhotoImage } from '../../components/PhotoImage';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { formatPhotoCaption } from '../../species/labels';
import type { Species } from '../../species/schema';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CONTENT_COLUMN, IMAGE_ASPECT_RATIO, SPACING } from '../../theme/metrics';

const MAX_WINDOW_HEIGHT_FRACTION = 0.42;

export function Carousel({ species, width }: { species: Species; width: number }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { getPhotos } = useGuide();
  const photos = getPhotos(species);
  const [index, setIndex] = useState(0);
  const height = Math.min(width / IMAGE_ASPECT_RATIO, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);

  function renderPage(pageIndex: number): ReactElement {
    return (
      <Touchable
        role="button"
        aria-label={`Image ${pageIndex + 1} of ${photos.length}. ${photos[pageIndex].description}`}
        accessibilityHint="Opens the image full screen"
        onPress={() => navigation.navigate('ImageViewer', { speciesId: species.id, initialIndex: pageIndex })}
        style={[styles.page, { height }]}
      >
        <PhotoImage photo={photos[pageIndex]} isDecorative />
      </Touchable>
    );
  }

  return (
    <View style={[styles.carousel, { paddingTop: insets.top + SPACING.xl }]}>
      <View style={{ height }}>
        <Pager
          pageCount={photos.length}
          pageWidth={width}
          index={index}
          onIndexChange={setIndex}
          renderPage={renderPage}
        />
      </View>
      <View style={styles.captionRow}>
        <AppText variant="caption" color="onImageBackdrop" style={styles.caption}>
          {formatPhotoCaption(photos[index])}
        </AppText>
        <View style={styles.position}>
          <Icon name="maximize-2" color="onImageBackdrop" size={12} />
          <AppText variant="label" color="onImageBackdrop">
            {index + 1} / {photos.length}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  carousel: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.imageBackdrop },
  // Keeps the snake clear of the edges and of the buttons that float above it.
  page: { paddingTop: SPACING.xl, paddingHorizontal: SPACING.lg },
  // Two lines are reserved, so that the page does not jump as captions change.
  captionRow: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.lg,
    minHeight: 48,
    paddingBottom: SPACING.md,
  },
  caption: { flex: 1 },
  position: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
