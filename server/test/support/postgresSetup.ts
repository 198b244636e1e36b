import { findPostgres, startPostgres } from './postgres';

export default async function setUp() {
  if (!findPostgres()) {
    const message =
      'PostgreSQL is not installed, so its tests cannot run. On Debian: apt-get install postgresql';
    if (process.env.CI) {
      throw new Error(message);
    }
    console.warn(message);
    return undefined;
  }
  const cluster = await startPostgres();
  process.env.TEST_POSTGRES_URL = cluster.url;
  return () => cluster.remove();
}
