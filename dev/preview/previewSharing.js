/** Downloads the file, because a browser has no share sheet. */
export const previewSharing = {
  async shareFile({ fileName, content, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async deleteSharedFiles() {},
};
