// Unencrypted storage for the list and settings: SQLite on a phone, IndexedDB in
// a browser. `setMany` is one transaction in both, unlike the default export's.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('dvr-viewer');
