import { Platform } from 'react-native';

const storedValues = new Map<string, string>();

const AsyncStorage = {
  getItem: jest.fn(async (key: string) => storedValues.get(key) ?? null),
  setItem: jest.fn(async (key: string, value: string) => {
    storedValues.set(key, value);
  }),
  removeItem: jest.fn(async (key: string) => {
    storedValues.delete(key);
  }),
};

export default AsyncStorage;

/** On iOS a failed read also drops the key, so a retry resolves `null`. */
export function failNextRead(error: Error) {
  AsyncStorage.getItem.mockImplementationOnce(async (key) => {
    if (Platform.OS === 'ios') storedValues.delete(key);
    throw error;
  });
}

/** On iOS a failed write still updates the read cache. */
export function failNextWrite(error: Error) {
  AsyncStorage.setItem.mockImplementationOnce(async (key, value) => {
    if (Platform.OS === 'ios') storedValues.set(key, value);
    throw error;
  });
}

export function resetStorage() {
  storedValues.clear();
}
