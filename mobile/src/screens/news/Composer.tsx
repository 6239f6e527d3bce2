import {
  characterCount,
  MESSAGE_MAX,
  messageBodyField,
  problemText,
  type Room,
} from '@hoopbell/domain';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  Callout,
  FieldError,
  Icon,
  Row,
  Stack,
  Text,
  Touch,
} from '../../components';
import { useLanguage, useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { useAppDispatch, useAppSelector } from '../../store';
import { typed } from '../../store/outbox';
import {
  colors,
  cx,
  focusRing,
  fonts,
  outline,
  size,
  space,
  tones,
} from '../../theme';

const COUNT_FROM = MESSAGE_MAX - 100;

export function Composer({
  room: { branchId, muted, visitor },
  onSend,
}: {
  room: Room;
  onSend(body: string): void;
}) {
  const t = useText(newsText);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => state.outbox.typed[branchId] ?? '');
  const [focused, setFocused] = useState(false);
  const { data: body, error } = messageBodyField.safeParse(text);
  const count = characterCount(text.normalize('NFC').trim());

  if (muted)
    return (
      <View style={styles.bar}>
        <Callout
          tone="warning"
          icon={VolumeX}
          text={problemText('muted', language)}
        />
      </View>
    );

  return (
    <Stack gap={6} style={styles.bar}>
      {count > 0 && (error || count >= COUNT_FROM) ? (
        <Row>
          <Stack grow>
            <FieldError error={error?.issues[0]?.message} />
          </Stack>
          <Text
            variant="secondary"
            bold
            color={count > MESSAGE_MAX ? 'danger' : 'muted'}
          >
            {count} / {MESSAGE_MAX}
          </Text>
        </Row>
      ) : (
        <Text variant="caption" bold={false} color="muted">
          {t(visitor ? 'writingAsVisitor' : 'audience')}
        </Text>
      )}
      <Row align="flex-end">
        <View style={cx(styles, 'frame', { focused })}>
          {/* An unseen copy of the text gives the field its height. */}
          <Text
            aria-hidden
            style={[writing.text, writing.unseen]}
          >{`${text} `}</Text>
          <TextInput
            multiline
            aria-label={t('message')}
            placeholder={t('write')}
            placeholderTextColor={colors.muted}
            value={text}
            onChangeText={next => dispatch(typed({ branchId, body: next }))}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[
              writing.text,
              writing.input,
              { fontFamily: fonts[language].regular },
            ]}
          />
        </View>
        <Touch
          aria-label={t('send')}
          disabled={!body}
          onPress={() => body && onSend(body)}
          style={cx(styles, 'send', { idle: !body })}
        >
          <Icon
            glyph={SendHorizontal}
            size={20}
            color={body ? 'white' : 'muted'}
          />
        </Touch>
      </Row>
    </Stack>
  );
}

const writing = StyleSheet.create({
  text: {
    paddingHorizontal: space.gap,
    paddingVertical: 11,
    fontSize: 16,
    lineHeight: 22,
  },
  unseen: { opacity: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    color: colors.ink,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.chip,
    borderTopWidth: size.border,
    borderColor: colors.ink,
  },
  frame: { ...outline, flex: 1, maxHeight: 114, overflow: 'hidden' },
  focused: focusRing,
  send: {
    ...outline,
    width: size.control,
    height: size.control,
    alignItems: 'center',
    backgroundColor: colors.blue,
  },
  idle: { backgroundColor: tones.neutral.tint, borderColor: colors.muted },
});
