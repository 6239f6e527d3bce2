import * as VisionCamera from 'react-native-vision-camera';
import { appleReader } from './qrReaders';

// Android has a file of its own, because importing ML Kit throws where it is not linked.
export const SystemReader = appleReader(VisionCamera);
