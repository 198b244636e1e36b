import type { Unit } from '../../services';
import { saveSchool } from './school';

/** The demo's welcome screen lists its accounts by name. */
export async function dropDemoSignIn(
  { db, school }: Unit,
  email: string,
): Promise<void> {
  if (school.demo) {
    const accounts = school.demo.accounts.filter(one => one.email !== email);
    await saveSchool(db, { ...school, demo: { ...school.demo, accounts } });
  }
}
