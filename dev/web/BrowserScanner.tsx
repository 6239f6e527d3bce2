import jsQR from 'jsqr';
import ImageIcon from 'lucide-react-native/icons/image';
import { type CSSProperties, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Callout, Stack } from '../../mobile/src/components';
import { strings, useText } from '../../mobile/src/i18n';
import type { ScannerProps } from '../../mobile/src/ports/scanner';

const FRAME_MS = 150;

const scannerText = strings('browserScanner', {
  choose: ['Choose a picture', '사진 선택'],
  noCode: [
    'There is no QR code in that picture.',
    '사진에서 QR 코드를 찾지 못했습니다.',
  ],
});

function decode(source: CanvasImageSource, width: number, height: number) {
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  if (!canvas || width === 0) return undefined;
  canvas.drawImage(source, 0, 0);
  return jsQR(canvas.getImageData(0, 0, width, height).data, width, height)
    ?.data;
}

/** Reads QR codes from the webcam or, as many computers have none, from a picture. */
export function BrowserScanner({ onCode, onFault }: ScannerProps) {
  const t = useText(scannerText);
  const video = useRef<HTMLVideoElement>(null);
  const picker = useRef<HTMLInputElement>(null);
  const [missed, setMissed] = useState(false);

  useEffect(() => {
    const view = video.current as HTMLVideoElement;
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then(
        stream => (view.srcObject = stream),
        (error: DOMException) => {
          if (error.name === 'NotAllowedError') onFault('refused');
        },
      );
    const timer = setInterval(() => {
      const code = decode(view, view.videoWidth, view.videoHeight);
      if (code) onCode(code);
    }, FRAME_MS);
    return () => {
      clearInterval(timer);
      void opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [onCode, onFault]);

  async function readPicture(file: File) {
    const code = await createImageBitmap(file).then(
      picture => decode(picture, picture.width, picture.height),
      () => undefined,
    );
    if (code) onCode(code);
    else setMissed(true);
  }

  return (
    <>
      <video ref={video} autoPlay muted playsInline aria-hidden style={cover} />
      <input
        ref={picker}
        hidden
        type="file"
        accept="image/*"
        onChange={({ target }) =>
          target.files?.[0] && readPicture(target.files[0])
        }
      />
      <Stack style={styles.controls}>
        {missed && <Callout tone="danger" text={t('noCode')} />}
        <Button
          small
          kind="secondary"
          icon={ImageIcon}
          label={t('choose')}
          onPress={() => picker.current?.click()}
        />
      </Stack>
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
  controls: { position: 'absolute', bottom: 16, zIndex: 1 },
});
