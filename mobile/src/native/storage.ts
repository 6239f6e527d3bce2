import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../ports/storage';

export const deviceStorage: KeyValueStore = createAsyncStorage('hoopbell');
