import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { colors, cx, size, space } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, subtitle, actions }: HeaderProps) {
  const t = useText(commonText);
  const navigation = useNavigation();
  const pushed = navigation.getState()?.type === 'stack';
  return (
    <Row gap={0} style={cx(styles, 'header', { pushed })}>
      {pushed && (
        <IconButton
          bare
          icon={ArrowLeft}
          label={t('back')}
          onPress={navigation.goBack}
        />
      )}
      <Stack grow gap={0}>
        <Text role="heading" variant="header">
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="secondary">{subtitle}</Text>
        ) : (
          subtitle
        )}
      </Stack>
      <Row gap={10} style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingVertical: 7,
    paddingLeft: space.gutter,
    paddingRight: space.gutter,
    borderBottomWidth: size.border,
    borderColor: colors.ink,
  },
  pushed: { paddingLeft: 6 },
  actions: { marginLeft: space.chip, maxWidth: '60%' },
});
