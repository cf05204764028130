export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 8, medium: 14, large: 24, full: 999 } as const;
export const MIN_TARGET_SIZE = 44;
/** The widest that a column of text or controls grows on a tablet. */
export const MAX_CONTENT_WIDTH = 720;
/** Width divided by height, for every illustration and thumbnail. */
export const IMAGE_ASPECT_RATIO = 4 / 3;
/** Sizes an image by its width. Without `height`, a bundled image would keep the height of its file. */
export const IMAGE_BOX = { width: '100%', height: 'auto', aspectRatio: IMAGE_ASPECT_RATIO } as const;

/** A centred column with the standard side margins. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} as const;
