import { MAKEUP_TEXT_LIMIT } from '@hoopbell/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {
  Card,
  EmptyState,
  FormField,
  FormFooter,
  Loaded,
  Screen,
  useToast,
} from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { makeupsText } from '../../i18n/makeups';
import type { ScreenProps } from '../../navigation/routes';
import { SessionLine } from './SessionLine';
import { SlotPicker } from './SlotPicker';
import { useMakeupForm } from './useMakeupForm';

export function MakeupRequestScreen({
  navigation,
  route,
}: ScreenProps<'MakeupRequest'>) {
  const t = useText(makeupsText);
  const attendance = useText(attendanceText);
  const toast = useToast();
  const { slots, slot, ...form } = useMakeupForm(route.params, () => {
    toast(t('sent'));
    guard.leave(() => navigation.popTo('Tabs', { screen: 'MyPage' }));
  });
  const guard = useLeaveGuard(form.noteEdited);

  return (
    <Screen
      title={
        slots.data?.request ? t('changeSlot') : attendance('requestMakeup')
      }
      subtitle={slots.data?.childName}
      read={slots}
      footer={
        Boolean(slots.data?.items.length) && (
          <FormFooter
            error={form.error}
            label={t(slot ? 'send' : 'pickSlotFirst')}
            disabled={!slot}
            busy={form.pending}
            onPress={form.submit}
          />
        )
      }
    >
      <Loaded read={slots} skeleton={[70, 72, 72, 72]}>
        {({ childName, missed, request, items }) => (
          <>
            <Card tone="neutral">
              <SessionLine kind="missed" session={missed} />
              {request?.target && (
                <SessionLine kind="makeup" session={request.target} />
              )}
            </Card>
            {items.length === 0 ? (
              <EmptyState
                icon={CalendarDays}
                title={t('noSlots')}
                hint={t('noSlotsHint', { name: childName })}
              />
            ) : (
              <>
                <SlotPicker
                  slots={items}
                  value={slot?.id}
                  onChange={form.chooseSlot}
                  readLater={
                    slots.hasNextPage ? slots.fetchNextPage : undefined
                  }
                />
                <FormField
                  multiline
                  control={form.control}
                  name="note"
                  label={t('note')}
                  hint={t('limit', { limit: MAKEUP_TEXT_LIMIT })}
                />
              </>
            )}
          </>
        )}
      </Loaded>
      {guard.sheet}
    </Screen>
  );
}
