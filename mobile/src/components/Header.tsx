import { useNavigation, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLaptop } from '../hooks/useLaptop';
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

export const Header = memo(({ title, subtitle, actions }: HeaderProps) => {
  const t = useText(commonText);
  const navigation = useNavigation();
  const laptop = useLaptop();
  const { name } = useRoute();
  const pushed =
    navigation.getState()?.type === 'stack' && !laptop?.sections.includes(name);
  return (
    <Row gap={0} style={cx(styles, 'header', { laptop, pushed })}>
      {pushed && (
        <IconButton
          bare
          repeats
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
      <Row gap={10} style={cx(styles, 'actions', { manyActions: laptop })}>
        {actions}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingVertical: 7,
    paddingLeft: space.gutter,
    paddingRight: space.gutter,
    borderBottomWidth: size.border,
    borderColor: colors.ink,
  },
  laptop: {
    minHeight: 68,
    paddingLeft: space.wideGutter,
    paddingRight: space.wideGutter,
  },
  pushed: { paddingLeft: 6 },
  actions: { marginLeft: space.chip, maxWidth: '60%' },
  manyActions: { maxWidth: '80%' },
});
