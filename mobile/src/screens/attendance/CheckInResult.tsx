import { attendanceApi, isCheckInCode, problemText } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useRef } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  Badge,
  Button,
  EmptyState,
  Menu,
  MenuRow,
  Outcome,
  Skeleton,
} from '../../components';
import { useLanguage, useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { commonText } from '../../i18n/common';

const looks = {
  checked_in: { icon: Check, fill: 'green' },
  already_checked_in: { icon: CheckCheck, fill: 'yellow' },
  choose_child: { icon: Users, fill: 'blue' },
} as const;

/** Sends a scanned code once, and shows what came of it. */
export function CheckInResult({
  code: qrToken,
  onScanAgain,
}: {
  code: string;
  onScanAgain(): void;
}) {
  const t = useText(attendanceText);
  const common = useText(commonText);
  const language = useLanguage();
  const navigation = useNavigation();
  const { run, data, error } = useWrite(attendanceApi.checkIn);
  // Someone else's QR code may hold anything, so it is never sent.
  const ours = isCheckInCode(qrToken);
  const firstRun = useRef(run);

  useEffect(() => {
    if (ours) firstRun.current({ qrToken });
  }, [ours, qrToken]);

  if (!ours || error) {
    const action = error?.inDoubt
      ? { label: common('retry'), onPress: () => run({ qrToken }) }
      : { label: t('scanAgain'), onPress: onScanAgain };
    return (
      <EmptyState
        icon={QrCode}
        tone="danger"
        title={t('checkInFailed')}
        hint={error?.message ?? problemText('qr_unknown', language)}
        action={action}
      />
    );
  }
  if (!data) return <Skeleton heights={[200]} />;

  const name =
    data.children.find(child => child.childId === data.childId)?.name ?? '';
  return (
    <>
      <Outcome
        {...looks[data.result]}
        title={t(data.result, { name })}
        hint={`${data.title} · ${data.startTime}`}
      />
      {data.children.length > 1 && (
        <Menu>
          {data.children.map(child => (
            <MenuRow
              key={child.childId}
              title={child.name}
              trailing={
                child.scanned ? (
                  <Badge fill="green" icon={Check} label={t('scanned')} />
                ) : (
                  <Button
                    small
                    label={t('checkIn')}
                    name={t('checkInChild', { name: child.name })}
                    onPress={() => run({ qrToken, childId: child.childId })}
                  />
                )
              }
            />
          ))}
        </Menu>
      )}
      {data.result !== 'choose_child' && (
        <Button label={common('done')} onPress={navigation.goBack} />
      )}
    </>
  );
}
