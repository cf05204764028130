import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import type { TabParamList } from './routes';

const PRELOADED_TABS: (keyof TabParamList)[] = ['Identify', 'MyList', 'Compare'];
/** The pause before each tab, which keeps the launch and the user's first taps clear of this work. */
const PRELOAD_INTERVAL_MS = 1000;

/** Mounts the hidden tabs one at a time after launch, so that the first switch to each has nothing to build. */
export function usePreloadTabs(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const timeoutIds = PRELOADED_TABS.map((tabName, index) =>
      setTimeout(() => navigation.preload(tabName), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timeoutIds.forEach(clearTimeout);
  }, [navigation]);
}
