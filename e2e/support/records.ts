/** Runs in the page. Stores `[key, text]` pairs, a null text removing its key; given none, it returns all that is stored. */
async function inStore(pairs) {
  const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const opening = indexedDB.open('chart-analyzer');
  opening.onupgradeneeded = () => opening.result.createObjectStore('records');
  const records = (await resultOf(opening)).transaction('records', 'readwrite').objectStore('records');
  if (pairs) {
    for (const [key, text] of pairs) void (text === null ? records.delete(key) : records.put(text, key));
    return void (await new Promise((resolve) => (records.transaction.oncomplete = resolve)));
  }
  const [keys, texts] = await Promise.all([records.getAllKeys(), records.getAll()].map(resultOf));
  return keys.map((key, i) => [key, texts[i]]);
}

export const storedKeys = async (page) => (await page.evaluate(inStore)).map(([key]) => key);
export const storedText = async (page) => (await page.evaluate(inStore)).join('\n');

/** Leaves the app, and changes its storage for when it next opens. */
export async function store(page, url, pairs) {
  await page.goto(`${url}/favicon.ico`);
  await page.evaluate(inStore, pairs);
}

export async function clearCache(page, url) {
  const cached = (await storedKeys(page)).filter((key) => key.startsWith('cache/'));
  await store(
    page,
    url,
    cached.map((key) => [key, null]),
  );
}
