import { act, renderAsync, screen } from '@testing-library/react-native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { isScannedCode } from 'react-native-vision-camera/src/isScannedObject';
import { cameraScanner } from '../../mobile/src/native/CameraScanner';
import { appleReader, mlKitReader } from '../../mobile/src/native/qrReaders';
import { playAppState } from './appState';

const become = playAppState();
const Preview = props => <View testID="preview" {...props} />;
const preview = () => screen.queryByTestId('preview');

/** Stands in for react-native-vision-camera. `answer` is the permission's status after a prompt. */
function visionCamera({
  status = 'authorized',
  answer = status,
  devices = { back: { id: 'rear' } },
}) {
  const library = {
    prompts: 0,
    Camera: Preview,
    isScannedCode,
    useObjectOutput: output => output,
    useCameraDevice: position => devices[position],
    useCameraPermission() {
      const [current, setCurrent] = useState(status);
      return {
        hasPermission: current === 'authorized',
        canRequestPermission: current === 'not-determined',
        requestPermission: useCallback(async () => {
          library.prompts++;
          setCurrent(answer);
          return answer === 'authorized';
        }, []),
      };
    },
  };
  return library;
}

describe.each([
  {
    system: 'iOS',
    reader: appleReader,
    see(value) {
      const [{ types, onObjectsScanned }] = preview().props.outputs;
      onObjectsScanned([]);
      if (types.includes('qr')) onObjectsScanned([{ type: 'qr', value }]);
    },
  },
  {
    system: 'Android',
    reader: () => mlKitReader({ CodeScanner: Preview }),
    see(rawValue) {
      const { barcodeFormats, onBarcodeScanned } = preview().props;
      onBarcodeScanned([]);
      if (barcodeFormats.includes('qr-code')) onBarcodeScanned([{ rawValue }]);
    },
  },
])('the camera on $system', ({ reader, see }) => {
  async function open(phone = {}) {
    const library = visionCamera(phone);
    const Scanner = cameraScanner(library, reader(library));
    const codes = [];
    const faults = new Set();
    await renderAsync(
      <Scanner
        onCode={code => codes.push(code)}
        onFault={fault => faults.add(fault)}
      />,
    );
    return { library, codes, faults };
  }

  test('asks once, and passes on only codes that hold text', async () => {
    const { library, codes, faults } = await open({
      status: 'not-determined',
      answer: 'authorized',
    });
    see(undefined);
    see('a code');
    expect([library.prompts, codes, faults.size]).toEqual([1, ['a code'], 0]);
  });

  test.each([
    ['refused once', 'not-determined', 'not-determined', 1],
    ['refused for good', 'not-determined', 'denied', 1],
    ['refused before', 'denied', 'denied', 0],
    ['restricted', 'restricted', 'restricted', 0],
  ])('stays off when %s', async (_, status, answer, prompts) => {
    const { library, faults } = await open({ status, answer });
    expect([library.prompts, [...faults], preview()]).toEqual([
      prompts,
      ['refused'],
      null,
    ]);
  });

  test('is missing only after the list of cameras has had time to load', async () => {
    const { faults } = await open({ devices: {} });
    expect([...faults]).toEqual([]);
    await act(() => jest.advanceTimersByTimeAsync(3000));
    expect([...faults]).toEqual(['missing']);
  });

  test('stops in the background, starts again, and reports a failure', async () => {
    const { faults } = await open();
    await become('background');
    expect(preview().props.isActive).toBe(false);
    await become('active');
    expect(preview().props.isActive).toBe(true);
    preview().props.onError(new Error('The camera is in use'));
    expect([...faults]).toEqual(['missing']);
  });
});
