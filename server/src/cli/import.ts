export async function runImport(
  _kind: string,
  _file: string,
  _options: { dryRun?: boolean },
): Promise<void> {
  throw new Error('Not written yet');
}
