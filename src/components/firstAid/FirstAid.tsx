import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { BITE_DO_NOT_STEPS, BITE_DO_STEPS, EYE_STEPS } from '../../firstAid/instructions';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { BulletList } from '../BulletList';
import { Button } from '../Button';
import { Deferred } from '../Deferred';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { StackHeader } from '../StackHeader';
import { useBottomPadding } from '../useBottomPadding';
import { BiteTimeCard } from './BiteTimeCard';
import { CallSection } from './CallSection';
import { CoordinatesCard } from './CoordinatesCard';

/** Needs no navigator, so that the error boundary can show it too. */
export function FirstAid({ onBack }: { onBack(): void }): ReactElement {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const eyeSectionOffset = useRef(0);

  function scrollToEyeSection(): void {
    scrollViewRef.current?.scrollTo({ y: eyeSectionOffset.current, animated: !isMotionReduced });
  }

  return (
    <Screen>
      <StackHeader title="First aid" onBack={onBack} />
      <ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, bottomPadding]}>
        <View style={styles.lead}>
          <AppText role="heading" variant="title" color="dangerous">
            Go to hospital even if you feel well
          </AppText>
          <AppText>
            Some venoms show no signs for hours. Get away from the snake, and keep the bitten limb still.
          </AppText>
          <Button
            variant="surface"
            size="small"
            icon="droplet"
            label="Venom in the eyes? Rinse now"
            onPress={scrollToEyeSection}
          />
        </View>
        <CallSection />
        <Deferred>
          <View style={styles.cards}>
            <CoordinatesCard />
            <BiteTimeCard />
          </View>
          <Section title="What to do">
            <BulletList items={BITE_DO_STEPS} icon="check" variant="large" />
          </Section>
          <Section title="What not to do">
            <BulletList items={BITE_DO_NOT_STEPS} icon="x" iconColor="dangerous" variant="large" />
          </Section>
          <View
            onLayout={({ nativeEvent }) => {
              eyeSectionOffset.current = nativeEvent.layout.y;
            }}
          >
            <Section title="Venom in the eyes">
              <BulletList items={EYE_STEPS} icon="droplet" variant="large" />
            </Section>
          </View>
          <AppText variant="caption" color="textSecondary">
            This advice has not yet been reviewed by a clinician. Follow what the emergency operator or doctor tells
            you.
          </AppText>
        </Deferred>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { ...CONTENT_COLUMN, gap: SPACING.xl },
  lead: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.dangerousContainer,
  },
  cards: { gap: SPACING.sm },
}));
