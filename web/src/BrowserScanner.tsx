import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { type CSSProperties, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  Stack,
  useToast,
} from '../../mobile/src/components';
import { Viewfinder } from '../../mobile/src/components/Viewfinder';
import { useText } from '../../mobile/src/i18n';
import { attendanceText } from '../../mobile/src/i18n/attendance';
import { commonText } from '../../mobile/src/i18n/common';
import type { CameraFault, ScannerProps } from '../../mobile/src/ports/scanner';
import { space } from '../../mobile/src/theme';
import { inMessenger, OpenOutside } from './messenger';
import { browserText } from './text';

const FRAME_MS = 150;
/** A phone's photo is scaled down to this, or reading it would take seconds. */
const LONGEST_SIDE = 1280;

async function decode(
  source: CanvasImageSource,
  width: number,
  height: number,
) {
  const { default: jsQR } = await import('jsqr');
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: width * scale,
    height: height * scale,
  });
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen || canvas.width === 0) return undefined;
  pen.drawImage(source, 0, 0, canvas.width, canvas.height);
  const { data } = pen.getImageData(0, 0, canvas.width, canvas.height);
  return jsQR(data, canvas.width, canvas.height)?.data;
}

const openCamera = async () =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });

function Camera({ onCode, onFault }: ScannerProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const view = video.current as HTMLVideoElement;
    const opening = openCamera().then(
      stream => (view.srcObject = stream),
      ({ name }: Error) =>
        onFault(name === 'NotAllowedError' ? 'refused' : 'missing'),
    );
    const timer = setInterval(() => {
      decode(view, view.videoWidth, view.videoHeight).then(
        code => code && onCode(code),
        () => onFault('missing'),
      );
    }, FRAME_MS);
    return () => {
      clearInterval(timer);
      void opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [onCode, onFault]);
  return (
    <video ref={video} autoPlay muted playsInline aria-hidden style={cover} />
  );
}

/** Reads QR codes from the camera. Without one a photo still works, so it explains its faults itself. */
export function BrowserScanner({ onCode }: ScannerProps) {
  const t = useText(browserText);
  const attendance = useText(attendanceText);
  const common = useText(commonText);
  const toast = useToast();
  const picker = useRef<HTMLInputElement>(null);
  const [fault, setFault] = useState<CameraFault>();

  async function readPicture(input: HTMLInputElement) {
    const file = input.files?.[0];
    if (!file) return;
    const code = await createImageBitmap(file)
      .then(picture => decode(picture, picture.width, picture.height))
      .catch(() => undefined);
    input.value = '';
    if (code) onCode(code);
    else toast(t('noCode'), 'failure');
  }

  const pictureButton = (
    <Button
      main={Boolean(fault)}
      small={!fault}
      kind={fault ? 'primary' : 'secondary'}
      icon={ImageIcon}
      label={t('usePicture')}
      onPress={() => picker.current?.click()}
    />
  );

  return (
    <>
      <input
        ref={picker}
        hidden
        type="file"
        accept="image/*"
        capture="environment"
        onChange={({ target }) => readPicture(target)}
      />
      {fault ? (
        <>
          <EmptyState
            icon={CameraOff}
            tone="warning"
            title={attendance(`camera_${fault}`)}
            hint={t(`camera_${inMessenger ? 'inMessenger' : fault}`)}
          />
          {pictureButton}
          <OpenOutside />
          <Button
            kind="secondary"
            label={common('retry')}
            onPress={() => setFault(undefined)}
          />
        </>
      ) : (
        <Viewfinder>
          <Camera onCode={onCode} onFault={setFault} />
          <Stack style={styles.controls}>{pictureButton}</Stack>
        </Viewfinder>
      )}
    </>
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const styles = StyleSheet.create({
  controls: { position: 'absolute', bottom: space.gutter, zIndex: 1 },
});
