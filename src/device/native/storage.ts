import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

/** SQLite-backed. Android cannot read back a value larger than its 2 MB cursor window. */
export const storage: KeyValueStorage = createAsyncStorage('lovage');
