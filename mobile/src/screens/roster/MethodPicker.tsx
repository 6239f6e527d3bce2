import { attendanceApi, type Roster } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Pointer from 'lucide-react-native/icons/pointer';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useRef } from 'react';
import { useRuntime } from '../../api/runtime';
import { readKey } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import { Button, ErrorCallout, Segmented } from '../../components';
import { useOnward } from '../../hooks/useOnward';
import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { useAppSelector } from '../../store';
import { selectDraft } from '../../store/drafts';

export function MethodPicker({
  session,
  today,
}: {
  session: Roster['session'];
  today: string;
}) {
  const { id, attendanceMethod, lastMethod, date } = session;
  const t = useText(sessionsText);
  const navigation = useNavigation();
  const onward = useOnward();
  const { queries } = useRuntime();
  const method = attendanceMethod ?? lastMethod ?? 'manual';
  const showCode = () => navigation.navigate('CheckInCode', { sessionId: id });

  const choose = useWrite(attendanceApi.setMethod, {
    onSuccess(saved) {
      queries.setQueryData<Roster>(
        readKey(attendanceApi.roster, { id }),
        roster =>
          roster && { ...roster, session: { ...roster.session, ...saved } },
      );
      if (saved.qrToken && date === today) onward(showCode);
    },
  });

  // Left beside a later save, "Try again" would seem to be about that save.
  const saving = useAppSelector(state => selectDraft(state, id).sent !== null);
  const { reset } = choose;
  const failed = useRef(false);
  failed.current = choose.error !== null;
  useEffect(() => {
    if (failed.current) reset();
  }, [saving, reset]);

  return (
    <>
      <Segmented
        label={t('method')}
        options={[
          { value: 'manual', label: t('manual'), icon: Pointer },
          { value: 'qr', label: t('qr'), icon: QrCode },
        ]}
        value={method}
        onChange={next =>
          next !== attendanceMethod && choose.run({ id, method: next })
        }
      />
      <ErrorCallout error={choose.error} />
      {method === 'qr' && date === today && (
        <Button
          small
          kind="accent"
          icon={QrCode}
          label={t('showCode')}
          busy={choose.pending}
          onPress={() =>
            session.qrToken ? showCode() : choose.run({ id, method })
          }
        />
      )}
    </>
  );
}
