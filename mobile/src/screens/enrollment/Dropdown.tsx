import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon, Row, Text, Touch } from '../../components';
import { outline } from '../../theme';

interface Props {
  /** What is being chosen, for screen readers. */
  label: string;
  value: string;
  icon?: Glyph;
  onPress(): void;
}

/** A current choice, which opens the place where it is changed. */
export function Dropdown({ label, value, icon, onPress }: Props) {
  return (
    <Touch
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      style={styles.box}
    >
      <Row gap={6}>
        {icon && <Icon glyph={icon} size={16} />}
        <Text variant="secondary" bold>
          {value}
        </Text>
        <Icon glyph={ChevronDown} size={16} />
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({
  box: { ...outline, flexShrink: 1, paddingHorizontal: 10 },
});
