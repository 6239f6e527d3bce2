import {
  type ClassNoticeReader,
  classNoticesApi,
  READER_STATES,
} from '@hoopbell/domain';
import Phone from 'lucide-react-native/icons/phone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Card,
  ConfirmSheet,
  Counter,
  IconButton,
  Loaded,
  Menu,
  MenuRow,
  Row,
  Screen,
  Section,
  Text,
  useToast,
} from '../../components';
import { useDial } from '../../hooks/useDial';
import { useOnward } from '../../hooks/useOnward';
import { useFormats, useText } from '../../i18n';
import { classNoticesText } from '../../i18n/classNotices';
import { commonText } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/routes';

const TONES = {
  no_account: 'danger',
  unread: 'warning',
  read: 'success',
} as const;

function Readers({
  title,
  readers,
}: {
  title: string;
  readers: ClassNoticeReader[];
}) {
  const t = useText(classNoticesText);
  const common = useText(commonText);
  const dial = useDial();
  if (readers.length === 0) return null;
  return (
    <Section title={title}>
      <Menu>
        {readers.map(
          ({ familyId, childNames, name, phone, state, messaged }) => (
            <MenuRow
              key={familyId}
              title={childNames.join(', ')}
              hint={
                [name, phone].filter(Boolean).join(' · ') +
                (messaged && state === 'unread' ? `\n${t('messaged')}` : '')
              }
              trailing={
                phone &&
                state !== 'read' && (
                  <IconButton
                    icon={Phone}
                    label={common('call', { name })}
                    onPress={() => dial(phone)}
                  />
                )
              }
            />
          ),
        )}
      </Menu>
    </Section>
  );
}

export function ClassNoticeScreen({
  navigation,
  route,
}: ScreenProps<'ClassNotice'>) {
  const t = useText(classNoticesText);
  const f = useFormats();
  const toast = useToast();
  const onward = useOnward();
  const { id } = route.params;
  const notice = useRead(classNoticesApi.readers, { id });
  const [asking, setAsking] = useState(false);
  const withdraw = useWrite(classNoticesApi.withdraw, {
    onSuccess() {
      toast(t('withdrawn'));
      setAsking(false);
      onward(navigation.goBack);
    },
  });
  const readersWho = (state: ClassNoticeReader['state']) =>
    notice.data?.readers.filter(reader => reader.state === state) ?? [];

  return (
    <Screen
      title={notice.data?.title ?? t('title')}
      subtitle={notice.data && f.moment(notice.data.createdAt)}
      read={notice}
    >
      <Loaded read={notice} skeleton={[96, 54, 240]}>
        {({ body, authorName }) => (
          <>
            <Card main>
              <Text selectable>{body}</Text>
              {Boolean(authorName) && (
                <Text variant="secondary">{authorName}</Text>
              )}
            </Card>
            <Row gap={6} align="stretch">
              {READER_STATES.map(state => (
                <Counter
                  key={state}
                  label={t(state)}
                  tone={TONES[state]}
                  count={readersWho(state).length}
                />
              ))}
            </Row>
            {READER_STATES.map(state => (
              <Readers
                key={state}
                title={t(state)}
                readers={readersWho(state)}
              />
            ))}
            <Button
              small
              kind="secondary"
              icon={Undo2}
              label={t('withdraw')}
              onPress={() => setAsking(true)}
            />
          </>
        )}
      </Loaded>
      {asking && (
        <ConfirmSheet
          title={t('withdrawTitle')}
          message={t('withdrawEffect')}
          confirmLabel={t('confirmWithdraw')}
          action={withdraw}
          onConfirm={() => withdraw.run({ id })}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
