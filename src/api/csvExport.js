import { apiClient } from './client';

/** An error's body arrives as bytes too, and the client needs its `code` and `message`. */
function parseBody(bytes, headers) {
  const isJson = headers.get('Content-Type')?.includes('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(bytes)) : new Uint8Array(bytes);
}

/** Resolves to the bytes of the CSV export. Decoding them as text would drop the byte order mark. */
export function fetchCsvExport() {
  return apiClient.get('/export.csv', {
    responseType: 'arraybuffer',
    transformResponse: parseBody,
  });
}
