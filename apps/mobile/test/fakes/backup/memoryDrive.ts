/** One Google account in memory. Two devices share it by sharing `files`. */
export function createMemoryDrive() {
  const drive = {
    isRevoked: false,
    isFull: false,
    files: new Map(),
    /** Runs before an upload is stored, and can alter the file or throw. */
    onUpload: () => undefined,
    getFiles: (kind) => [...drive.files.values()].filter((file) => file.kind === kind),
    listFiles: async () => [...drive.files.values()],
    async putFile(file) {
      await drive.onUpload(file);
      drive.files.set(file.id, file);
    },
    deleteFile: async (fileId) => void drive.files.delete(fileId),
  };
  return drive;
}
