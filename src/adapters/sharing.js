import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

/** The phone's share sheet. */
export const sharing = {
  /**
   * The file outlives the call, because the receiving app may read it after the sheet closes.
   * @param {{ fileName: string, content: string | Uint8Array, mimeType: string }} file
   */
  async shareFile({ fileName, content, mimeType }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
