import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ComponentType, type ReactNode } from 'react';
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

interface Props {
  crashes?: CrashReporter;
  /** Drops whatever might bring the same crash back. */
  beforeRestart(): unknown;
  Recovery?: ComponentType<{ onRestart(): void }>;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: Error) {
    this.props.crashes?.report(error);
  }

  private restart = async () => {
    await this.props.beforeRestart();
    this.setState({ crashed: false });
  };

  override render() {
    const { Recovery = RecoveryScreen } = this.props;
    return this.state.crashed ? (
      <Recovery onRestart={this.restart} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.white },
});
