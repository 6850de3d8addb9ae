import AsyncStorage from '@react-native-async-storage/async-storage';

type DeviceStore = Pick<typeof AsyncStorage, 'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'>;

export const deviceStore: DeviceStore = AsyncStorage;

/** A phone never clears an app's data to make room. See the web twin. */
export function askToKeepStorage(): void {}
