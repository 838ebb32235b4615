/* global indexedDB */
import {expect} from '@playwright/test';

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

export const readBrowserStorage = async (page) =>
  JSON.stringify(await page.context().storageState({indexedDB: true}));

export const waitUntilStored = (page, text) =>
  expect.poll(() => readBrowserStorage(page)).toContain(text);
