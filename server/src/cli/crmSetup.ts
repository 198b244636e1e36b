export async function runCrmSetup(): Promise<void> {
  throw new Error('Not written yet');
}
