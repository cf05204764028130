import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Deferred } from '../../components/Deferred';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { BehaviorGroup } from './BehaviorGroup';
import { ColorGroup } from './ColorGroup';
import { IdentifyFooter } from './IdentifyFooter';
import { LengthGroup } from './LengthGroup';
import { LocalityGroup } from './LocalityGroup';
import { HabitatGroup, HeadShapeGroup, PatternGroup, ScaleTypeGroup } from './pictureGroups';

export function IdentifyScreen(): ReactElement {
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
        </Deferred>
      </ScrollView>
      <IdentifyFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.xl, paddingBottom: SPACING.xl },
});
