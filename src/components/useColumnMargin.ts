import { MAX_CONTENT_WIDTH } from '../theme/metrics';
import { useSafeWidth } from './useSafeWidth';

/** The space on each side of the content column, for a list that must scroll across the whole width. */
export function useColumnMargin(): number {
  return Math.max(0, (useSafeWidth() - MAX_CONTENT_WIDTH) / 2);
}
