function failWritesOnRequest() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...entry) {
    if (sessionStorage.isFull !== 'true') return put.apply(this, entry);
    throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
  };
}

/** Call before the page opens. The returned function fills or frees the storage, also across reloads. */
export async function fillableStorage(page) {
  await page.addInitScript(failWritesOnRequest);
  return (isFull) => page.evaluate((flag) => (sessionStorage.isFull = flag), isFull);
}

/** The stored values whose keys match, parsed. */
export const storedValues = (page, keyPattern) =>
  page.evaluate(async (pattern) => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open('keyval-store'));
    const store = database.transaction('keyval').objectStore('keyval');
    const [keys, values] = await Promise.all([answer(store.getAllKeys()), answer(store.getAll())]);
    database.close();
    return values.filter((_, at) => pattern.test(keys[at])).map((value) => JSON.parse(value));
  }, keyPattern);

/** Call before the page opens. A reload keeps what the app has made of the entries. */
export const storeBeforeLaunch = (page, entries) =>
  page.addInitScript((stored) => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore('keyval');
      for (const [key, value] of Object.entries(stored)) store.put(value, key);
    };
  }, entries);
