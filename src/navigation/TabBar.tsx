import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import type { TabParamList } from './routes';
import { usePreloadTabs } from './usePreloadTabs';

const TABS: Record<keyof TabParamList, { label: string; icon: IconName }> = {
  Species: { label: 'Species', icon: 'book-open' },
  Identify: { label: 'Identify', icon: 'scan-search' },
  Compare: { label: 'Compare', icon: 'columns-2' },
  MyList: { label: 'My List', icon: 'notebook-pen' },
};

/** iOS has no trait for a tab, so VoiceOver would announce no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps {
  routeName: keyof TabParamList;
  routeKey: string;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

function TabButton({ routeName, routeKey, isSelected, navigation }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useTheme();
  const { label, icon } = TABS[routeName];
  const color = isSelected ? 'primary' : 'textSecondary';

  function selectTab(): void {
    // A list scrolls to its top when its own tab is pressed again.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <Touchable
      testID={`tab-${label}`}
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={selectTab}
      style={[styles.tab, isShort && styles.shortTab]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={icon} color={color} size={22} />
      </View>
      <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  usePreloadTabs(navigation);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name as keyof TabParamList}
            routeKey={route.key}
            isSelected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  shortTab: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  pill: { overflow: 'hidden', paddingHorizontal: 18, paddingVertical: SPACING.xs, borderRadius: RADIUS.full },
  selectedPill: { backgroundColor: colors.primaryContainer },
}));
