/** Makes every read of `rejectedKey` reject, and returns the spy. */
export function rejectReads(storage, rejectedKey) {
  const { getItem } = storage;
  return jest
    .spyOn(storage, 'getItem')
    .mockImplementation((key) =>
      key === rejectedKey ? Promise.reject(new Error('I/O error')) : getItem(key),
    );
}
