import { StyleSheet } from 'react-native';
import type * as VisionCamera from 'react-native-vision-camera';
import type * as MlKit from 'react-native-vision-camera-barcode-scanner';

export interface QrReaderProps {
  device: VisionCamera.CameraDevice;
  isActive: boolean;
  onCode(text: string): void;
  onError(): void;
}

// Each library sets the camera up again when it is given a new array.
const OBJECT_TYPES: VisionCamera.ScannedObjectType[] = ['qr'];
const BARCODE_FORMATS: ['qr-code'] = ['qr-code'];

/** Reads with iOS's own detector, which reports to nobody. */
export const appleReader = ({
  Camera,
  isScannedCode,
  useObjectOutput,
}: typeof VisionCamera) =>
  function AppleReader({ onCode, ...camera }: QrReaderProps) {
    const output = useObjectOutput({
      types: OBJECT_TYPES,
      onObjectsScanned([object]) {
        if (object && isScannedCode(object) && object.value)
          onCode(object.value);
      },
    });
    return (
      <Camera style={StyleSheet.absoluteFill} outputs={[output]} {...camera} />
    );
  };

/** Android has no detector of its own. The privacy notice lists what ML Kit sends to Google. */
export const mlKitReader = ({ CodeScanner }: typeof MlKit) =>
  function MlKitReader({ isActive, onCode, onError }: QrReaderProps) {
    return (
      <CodeScanner
        style={StyleSheet.absoluteFill}
        isActive={isActive}
        barcodeFormats={BARCODE_FORMATS}
        onBarcodeScanned={([code]) => code?.rawValue && onCode(code.rawValue)}
        onError={onError}
      />
    );
  };
