import type { ImageSourcePropType } from 'react-native';
import type { EditionName } from './species/edition';
import type { AssetPath, Catalog } from './species/schema';

/** The content that an entry point bundles and passes to `<App>`. */
export interface Edition {
  name: EditionName;
  catalog: Catalog;
  /** The reduced edition holds no full-size images or range maps of its locked species. */
  images: Record<AssetPath, ImageSourcePropType>;
}
