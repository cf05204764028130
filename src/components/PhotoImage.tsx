import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Photo } from '../species/schema';
import { useGuide } from './GuideProvider';

interface PhotoImageProps {
  photo: Photo;
  /** For an image inside a control whose label already describes it. */
  isDecorative?: boolean;
}

/** A full-size illustration or photograph, fitted inside its parent. */
export function PhotoImage({ photo, isDecorative = false }: PhotoImageProps): ReactElement {
  const { getImageSource } = useGuide();
  return (
    <Image
      accessible={!isDecorative}
      accessibilityIgnoresInvertColors
      accessibilityLabel={isDecorative ? undefined : photo.description}
      source={getImageSource(photo.asset)}
      resizeMode="contain"
      fadeDuration={0}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
