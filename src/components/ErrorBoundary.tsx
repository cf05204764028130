import { Component, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FirstAid } from './firstAid/FirstAid';
import { Screen } from './Screen';

function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const [isFirstAidOpen, setIsFirstAidOpen] = useState(false);
  if (isFirstAidOpen) {
    return <FirstAid onBack={() => setIsFirstAidOpen(false)} />;
  }
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="circle-alert" title="Something went wrong" message="Your saved sightings are not affected.">
          <Button icon="rotate-ccw" label="Restart Nyoka" onPress={onRestart} />
          <Button variant="destructive" icon="cross" label="Bitten?" onPress={() => setIsFirstAidOpen(true)} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a rendering error. A restart mounts them afresh. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
