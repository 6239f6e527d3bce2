import type { Mark } from '@hoopbell/domain';
import { StyleSheet } from 'react-native';
import { Icon, Touch } from '../../components';
import { memoControl } from '../../components/memoControl';
import { useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { sessionsText } from '../../i18n/sessions';
import { colors, outline, size, textOn } from '../../theme';
import { statusLooks } from '../attendance/statusLooks';

interface Props {
  mark: Mark;
  /** The child's. */
  name: string;
  chosen: boolean;
  disabled: boolean;
  onPress(): void;
}

export const MarkButton = memoControl(
  ({ mark, name, chosen, disabled, onPress }: Props) => {
    const t = useText(sessionsText);
    const attendance = useText(attendanceText);
    const { icon, fill } = statusLooks[mark];
    return (
      <Touch
        role="radio"
        aria-label={t('markFor', { name, mark: attendance(mark) })}
        aria-checked={chosen}
        disabled={disabled}
        onPress={onPress}
        style={[
          styles.mark,
          chosen && { backgroundColor: colors[fill] },
          disabled && styles.disabled,
        ]}
      >
        <Icon glyph={icon} color={chosen ? textOn(fill) : 'muted'} />
      </Touch>
    );
  },
);

const styles = StyleSheet.create({
  mark: { ...outline, marginLeft: -size.border, alignItems: 'center' },
  disabled: { opacity: 0.25 },
});
