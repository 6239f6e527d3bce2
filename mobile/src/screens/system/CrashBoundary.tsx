import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import type { CrashReporter } from '../../ports/crashes';
import { colors } from '../../theme';

function RecoveryScreen({ onRestart }: { onRestart(): void }) {
  const t = useText(commonText);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('crashed')}
        hint={t('crashedHint')}
        action={{ label: t('restart'), onPress: onRestart }}
      />
    </View>
  );
}

export class CrashBoundary extends Component<
  { crashes?: CrashReporter; children: ReactNode },
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error) {
    this.props.crashes?.report(error);
  }

  override render() {
    return this.state.crashed ? (
      <RecoveryScreen onRestart={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.white },
});
