export async function runBackup(_file: string): Promise<void> {
  throw new Error('Not written yet');
}
