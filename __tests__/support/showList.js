// Puts a list into the browser's storage, as the app writes it, and restarts the page.
import {writeList} from '../../src/devices/listFormat.js';

const putValues = values =>
  new Promise(resolve => {
    indexedDB.open('dvr-viewer').onsuccess = ({target}) => {
      const transaction = target.result.transaction('entries', 'readwrite');
      Object.entries(values).forEach(([key, value]) =>
        transaction.objectStore('entries').put(value, key),
      );
      transaction.oncomplete = () => resolve();
    };
  });

export const showList = async (page, list) => {
  await page.getByText('No recorders yet').waitFor();
  const storage = {setMany: values => page.evaluate(putValues, values)};
  await writeList(storage, {profile: 'test', revision: 1}, list);
  await page.reload();
};
