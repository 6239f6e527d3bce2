import {
  CLASS_NOTICE_LIMIT,
  type ClassAudience,
  classNoticesApi,
  isQuietHour,
  QUIET_HOURS,
} from '@hoopbell/domain';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Button,
  Callout,
  Checkbox,
  EmptyState,
  FormField,
  FormFooter,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Section,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNow } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { classNoticesText } from '../../i18n/classNotices';
import type { ScreenProps } from '../../navigation/routes';

export function NewClassNoticeScreen({
  navigation,
  route,
}: ScreenProps<'NewClassNotice'>) {
  const t = useText(classNoticesText);
  const f = useFormats();
  const toast = useToast();
  const atNight = isQuietHour(useNow());
  const classes = useRead(classNoticesApi.audiences, {
    id: useAdminBranchId(),
  });
  const [urgent, setUrgent] = useState(false);
  const { form, ...sending } = useWriteForm(
    classNoticesApi.send,
    { id: route.params?.classId ?? '', body: '' },
    ({ id }): void => {
      toast(t('sent'));
      guard.leave(() => navigation.replace('ClassNotice', { id }));
    },
    {
      toInput: values => ({
        ...values,
        urgent,
        shownFamilies: classOf(values.id)?.families,
      }),
    },
  );
  const classOf = (id: string) =>
    classes.data?.items.find(each => each.id === id);
  const chosen = classOf(form.watch('id'));
  const guard = useLeaveGuard(form.watch('body').trim() !== '');
  const describe = ({
    title,
    weekday,
    startTime,
    families,
  }: ClassAudience) => ({
    title,
    hint: `${f.weekday(weekday)} ${startTime} · ${t('families', { count: families })}`,
  });

  const compose = (audience: ClassAudience) => (
    <>
      <Menu>
        <MenuRow
          {...describe(audience)}
          icon={Users}
          fill="blue"
          trailing={
            <Button
              small
              kind="secondary"
              label={t('change')}
              onPress={() => form.setValue('id', '')}
            />
          }
        />
      </Menu>
      <FormField
        multiline
        control={sending.control}
        name="body"
        label={t('body')}
        hint={t('limit', { limit: CLASS_NOTICE_LIMIT })}
      />
      {atNight && (
        <Checkbox label={t('urgent')} checked={urgent} onChange={setUrgent}>
          <Stack grow gap={0}>
            <Text bold>{t('urgent')}</Text>
            <Text variant="secondary">{t('urgentHint', QUIET_HOURS)}</Text>
          </Stack>
        </Checkbox>
      )}
      <Callout tone="info" text={t('effect')} />
      {audience.withoutAccount > 0 && (
        <Callout
          tone="warning"
          text={t('withoutAccount', { count: audience.withoutAccount })}
        />
      )}
    </>
  );

  const pick = (items: ClassAudience[]) =>
    items.length === 0 ? (
      <EmptyState
        icon={Megaphone}
        title={t('noClasses')}
        hint={t('noClassesHint')}
      />
    ) : (
      <Section title={t('to')}>
        <Menu>
          {items.map(audience => (
            <MenuRow
              key={audience.id}
              {...describe(audience)}
              onPress={() => form.setValue('id', audience.id)}
            />
          ))}
        </Menu>
      </Section>
    );

  return (
    <Screen
      title={t('write')}
      read={classes}
      footer={
        chosen && (
          <FormFooter
            error={sending.error}
            label={t('send', { count: chosen.families })}
            busy={sending.pending}
            onPress={sending.submit}
          />
        )
      }
    >
      <Loaded read={classes} skeleton={[62, 140]}>
        {({ items }) => (chosen ? compose(chosen) : pick(items))}
      </Loaded>
      {guard.sheet}
    </Screen>
  );
}
