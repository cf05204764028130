import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Deferred } from '../../components/Deferred';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { TabHeader } from '../../components/TabHeader';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { BehaviorGroup } from './BehaviorGroup';
import { ColorGroup } from './ColorGroup';
import { IdentifyActions } from './IdentifyActions';
import { LengthGroup } from './LengthGroup';
import { LocalityGroup } from './LocalityGroup';
import { MatchCount } from './MatchCount';
import { HabitatGroup, HeadShapeGroup, PatternGroup, ScaleTypeGroup } from './pictureGroups';

export function IdentifyScreen(): ReactElement {
  const { isLargeText } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen>
      <TabHeader title="Identify" />
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <LocalityGroup />
        <ColorGroup />
        <Deferred>
          <PatternGroup />
          <LengthGroup />
          <HeadShapeGroup />
          <ScaleTypeGroup />
          <HabitatGroup />
          <BehaviorGroup />
          {isLargeText && <IdentifyActions />}
        </Deferred>
      </ScrollView>
      {/* With large text, pinned buttons would leave no room for the choices. */}
      <ScreenFooter isAboveTabBar>
        <MatchCount />
        {!isLargeText && <IdentifyActions />}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.xl, paddingBottom: SPACING.xl },
});
