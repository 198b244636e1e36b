export async function runCode(_email: string): Promise<void> {
  throw new Error('Not written yet');
}
