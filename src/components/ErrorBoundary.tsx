import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cross from 'lucide-react-native/icons/cross';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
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
        <EmptyState icon={CircleAlert} title="Something went wrong" message="Your saved sightings are not affected.">
          <Button icon={RotateCcw} label="Restart Nyoka" onPress={onRestart} />
          <Button variant="destructive" icon={Cross} label="Bitten?" onPress={() => setIsFirstAidOpen(true)} />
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
