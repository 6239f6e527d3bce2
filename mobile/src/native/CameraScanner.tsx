import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import { CodeScanner } from 'react-native-vision-camera-barcode-scanner';
import { useAppState } from '../hooks/useAppState';
import type { ScannerProps } from '../ports/scanner';

const FORMATS: ['qr-code'] = ['qr-code'];

/** The list of cameras loads after the first render; one still empty by now stays empty. */
const CAMERA_WAIT_MS = 3000;

export function CameraScanner({ onCode, onFault }: ScannerProps) {
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  const device = useCameraDevice('back');
  const inFront = useAppState() === 'active';

  useEffect(() => {
    if (hasPermission) return;
    const refused = () => onFault('refused');
    if (!canRequestPermission) return refused();
    // After a first "no", Android's status is still "may ask", so only the answer tells.
    requestPermission().then(granted => granted || refused(), refused);
  }, [canRequestPermission, hasPermission, requestPermission, onFault]);

  useEffect(() => {
    if (!hasPermission || device) return;
    const wait = setTimeout(() => onFault('missing'), CAMERA_WAIT_MS);
    return () => clearTimeout(wait);
  }, [hasPermission, device, onFault]);

  // CodeScanner throws without a rear camera.
  if (!hasPermission || !device) return null;
  return (
    <CodeScanner
      style={StyleSheet.absoluteFill}
      isActive={inFront}
      barcodeFormats={FORMATS}
      onBarcodeScanned={([code]) => code?.rawValue && onCode(code.rawValue)}
      onError={() => onFault('missing')}
    />
  );
}
