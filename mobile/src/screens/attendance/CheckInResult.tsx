import { attendanceApi, isCheckInCode, problemText } from '@hoopbell/domain';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useRef } from 'react';
import { useWrite } from '../../api/useWrite';
import { EmptyState, Skeleton } from '../../components';
import { useLanguage, useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { commonText } from '../../i18n/common';
import { CheckInAnswer } from './CheckInAnswer';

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
  const { run, data, error } = useWrite(attendanceApi.checkIn);
  // Someone else's QR code may hold anything, so it is never sent.
  const ours = isCheckInCode(qrToken);
  const firstRun = useRef(run);
  const chosen = useRef<string>(undefined);

  useEffect(() => {
    if (ours) firstRun.current({ qrToken });
  }, [ours, qrToken]);

  function checkIn(childId: string | undefined) {
    chosen.current = childId;
    run({ qrToken, childId });
  }

  if (!ours || error) {
    const action = error?.inDoubt
      ? { label: common('retry'), onPress: () => checkIn(chosen.current) }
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
  return <CheckInAnswer answer={data} onCheckIn={checkIn} />;
}
