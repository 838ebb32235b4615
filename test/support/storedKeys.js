/* global indexedDB */

/**
 * Runs in the page, after the app has rendered and so has created its database.
 * Writes are asynchronous, so poll this before a reload.
 */
export function listStoredKeys() {
  return new Promise((resolve) => {
    indexedDB.open('stepwell').onsuccess = ({target}) => {
      const request = target.result
        .transaction('records')
        .objectStore('records')
        .getAllKeys();
      request.onsuccess = () => resolve(request.result);
    };
  });
}
