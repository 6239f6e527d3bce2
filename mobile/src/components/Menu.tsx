import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Fill, space } from '../theme';
import { Card } from './Card';
import { type Glyph, Icon } from './Icon';
import { IconBox } from './IconBox';
import { Divider, Row, Stack } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

/** Rows in one box, with a divider between each two. */
export function Menu({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface RowProps {
  title: string;
  hint?: string;
  icon?: Glyph;
  fill?: Fill;
  danger?: boolean;
  trailing?: ReactNode;
  /** Makes the whole row a button, with a chevron. */
  onPress?(): void;
}

export function MenuRow({
  title,
  hint,
  icon,
  fill,
  danger,
  trailing,
  onPress,
}: RowProps) {
  const row = (
    <Row gap={space.gap} style={styles.row}>
      {icon && <IconBox icon={icon} fill={fill} />}
      <Stack grow gap={0}>
        <Text bold color={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
      </Stack>
      {trailing}
      {onPress && <Icon glyph={ChevronRight} />}
    </Row>
  );
  return onPress ? <Touch onPress={() => onPress()}>{row}</Touch> : row;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.card, paddingVertical: 10 },
});
