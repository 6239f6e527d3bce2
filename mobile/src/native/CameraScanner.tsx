import { type ComponentType, useEffect } from 'react';
import type * as VisionCamera from 'react-native-vision-camera';
import { Viewfinder } from '../components/Viewfinder';
import { useAppState } from '../hooks/useAppState';
import type { ScannerProps } from '../ports/scanner';
import type { QrReaderProps } from './qrReaders';

/** The list of cameras loads after the first render; one still empty by now stays empty. */
const CAMERA_WAIT_MS = 3000;

/** Gets the permission and the rear camera, then shows the system's reader. */
export const cameraScanner = (
  { useCameraDevice, useCameraPermission }: typeof VisionCamera,
  Reader: ComponentType<QrReaderProps>,
) =>
  function CameraScanner({ onCode, onFault }: ScannerProps) {
    const { hasPermission, canRequestPermission, requestPermission } =
      useCameraPermission();
    const device = useCameraDevice('back');
    const inFront = useAppState() === 'active';

    useEffect(() => {
      if (hasPermission) return;
      const refused = () => onFault('refused');
      if (!canRequestPermission) {
        refused();
        return;
      }
      // After a first "no", Android's status is still "may ask", so only the answer tells.
      requestPermission().then(granted => granted || refused(), refused);
    }, [canRequestPermission, hasPermission, requestPermission, onFault]);

    useEffect(() => {
      if (!hasPermission || device) return;
      const wait = setTimeout(() => onFault('missing'), CAMERA_WAIT_MS);
      return () => clearTimeout(wait);
    }, [hasPermission, device, onFault]);

    return (
      <Viewfinder>
        {hasPermission && device && (
          <Reader
            device={device}
            isActive={inFront}
            onCode={onCode}
            onError={() => onFault('missing')}
          />
        )}
      </Viewfinder>
    );
  };
