import { apiClient } from './client';

/** Resolves to the bytes of the CSV export. Decoding them as text would drop the byte order mark. */
export async function fetchCsvExport() {
  return new Uint8Array(await apiClient.get('/export.csv', { responseType: 'arraybuffer' }));
}
