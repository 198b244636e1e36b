export async function runRestore(_file: string): Promise<void> {
  throw new Error('Not written yet');
}
