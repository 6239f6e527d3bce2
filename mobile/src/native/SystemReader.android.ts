import * as MlKit from 'react-native-vision-camera-barcode-scanner';
import { mlKitReader } from './qrReaders';

export const SystemReader = mlKitReader(MlKit);
