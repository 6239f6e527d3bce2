import { StyleSheet, View } from 'react-native';
import { colors, outline } from '../theme';
import { CountBadge } from './Badge';
import { type Glyph, Icon } from './Icon';
import { memoControl } from './memoControl';
import { Touch } from './Touch';

interface Props {
  icon: Glyph;
  label: string;
  onPress(): void;
  bare?: boolean;
  disabled?: boolean;
  count?: number;
  repeats?: boolean;
}

export const IconButton = memoControl(
  ({ icon, label, onPress, bare, disabled, count = 0, repeats }: Props) => (
    <Touch
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      style={[
        styles.button,
        !bare && styles.boxed,
        disabled && styles.disabled,
      ]}
    >
      <Icon glyph={icon} size={20} />
      {count > 0 && (
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      )}
    </Touch>
  ),
);

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  boxed: { ...outline, backgroundColor: colors.white },
  disabled: { opacity: 0.25 },
  count: { position: 'absolute', top: -8, right: -8 },
});
