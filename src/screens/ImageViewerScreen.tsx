import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../components/AppText';
import { useGuide } from '../components/GuideProvider';
import { IconButton } from '../components/IconButton';
import { Pager, type PagerHandle } from '../components/Pager';
import { PhotoImage } from '../components/PhotoImage';
import { Screen } from '../components/Screen';
import { ScreenFooter } from '../components/ScreenFooter';
import { StackHeader } from '../components/StackHeader';
import { useSafeWidth } from '../components/useSafeWidth';
import { ZoomableView } from '../components/ZoomableView';
import type { StackScreenProps } from '../navigation/routes';
import { formatPhotoCaption } from '../species/labels';
import { createThemedStyles } from '../theme/createThemedStyles';
import { IMAGE_ASPECT_RATIO } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

export function ImageViewerScreen({ navigation, route }: StackScreenProps<'ImageViewer'>): ReactElement {
  const styles = useStyles();
  const { getSpecies, getPhotos } = useGuide();
  const species = getSpecies(route.params.speciesId);
  const photos = getPhotos(species);
  const { isShort, isLargeText } = useTheme();
  const width = useSafeWidth();
  const pagerRef = useRef<PagerHandle>(null);
  const [index, setIndex] = useState(route.params.initialIndex);
  const [zoomedIndexes, setZoomedIndexes] = useState<Record<number, boolean>>({});

  function renderPage(pageIndex: number): ReactElement {
    return (
      <ZoomableView
        aspectRatio={IMAGE_ASPECT_RATIO}
        onScaleChange={scale => setZoomedIndexes(current => ({ ...current, [pageIndex]: scale > 1 }))}
      >
        <PhotoImage photo={photos[pageIndex]} />
      </ZoomableView>
    );
  }

  return (
    <Screen>
      <StackHeader title={species.commonName} onBack={navigation.goBack} />
      <View style={styles.stage}>
        <Pager
          ref={pagerRef}
          pageCount={photos.length}
          pageWidth={width}
          index={index}
          onIndexChange={setIndex}
          renderPage={renderPage}
          isScrollEnabled={!zoomedIndexes[index]}
        />
      </View>
      <ScreenFooter>
        <ScrollView tabIndex={0} style={isShort ? styles.inlineCaptionBox : styles.captionBox}>
          <AppText variant="small" style={styles.caption}>
            {formatPhotoCaption(photos[index])}
          </AppText>
        </ScrollView>
        <IconButton
          icon="chevron-left"
          label="Previous image"
          isDisabled={index === 0}
          onPress={() => pagerRef.current?.scrollToPage(index - 1)}
        />
        <AppText variant="caption" color="textSecondary" style={styles.position}>
          {index + 1} / {photos.length}
          {!isLargeText && ' · Pinch to zoom'}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next image"
          isDisabled={index === photos.length - 1}
          onPress={() => pagerRef.current?.scrollToPage(index + 1)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  stage: { flex: 1, backgroundColor: colors.imageBackdrop },
  // A long caption in large text scrolls, and leaves the image its room.
  captionBox: { width: '100%', minHeight: 40, maxHeight: 140 },
  inlineCaptionBox: { flex: 2, maxHeight: 60 },
  caption: { textAlign: 'center' },
  position: { flex: 1, textAlign: 'center' },
}));
