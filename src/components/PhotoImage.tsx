import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Photo } from '../species/schema';
import { useGuide } from './GuideProvider';

/** A full-size illustration or photograph, fitted inside its parent. */
export function PhotoImage({ photo }: { photo: Photo }): ReactElement {
  const { getImageSource } = useGuide();
  return (
    <Image
      accessible
      accessibilityIgnoresInvertColors
      accessibilityLabel={photo.description}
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
