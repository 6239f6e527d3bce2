import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useRuntime } from '../../api/runtime';
import { Button, EmptyState, Screen } from '../../components';
import { useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { commonText } from '../../i18n/common';
import type { CameraFault } from '../../ports/scanner';
import { CheckInResult } from './CheckInResult';

export function ScanScreen() {
  const t = useText(attendanceText);
  const common = useText(commonText);
  const { Scanner } = useRuntime().ports;
  const [code, setCode] = useState<string>();
  const [fault, setFault] = useState<CameraFault>();
  // The scanner reports a code in every frame; only the first counts.
  const onCode = useCallback(
    (text: string) => setCode(first => first ?? text),
    [],
  );

  return (
    <Screen title={t('scan')}>
      {code !== undefined && (
        <CheckInResult code={code} onScanAgain={() => setCode(undefined)} />
      )}
      {fault && (
        <>
          <EmptyState
            icon={CameraOff}
            tone="warning"
            title={t(`camera_${fault}`)}
            hint={t(`camera_${fault}Hint`)}
          />
          {fault === 'refused' && Platform.OS !== 'web' && (
            <Button
              main
              label={t('openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
          <Button
            kind="secondary"
            label={common('retry')}
            onPress={() => setFault(undefined)}
          />
        </>
      )}
      {code === undefined && !fault && (
        <Scanner onCode={onCode} onFault={setFault} />
      )}
    </Screen>
  );
}
