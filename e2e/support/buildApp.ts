import { fileURLToPath } from 'node:url';
import { build } from 'vite';

export default async function buildApp() {
  const config = new URL('../../mobile/vite.config.mts', import.meta.url);
  await build({ configFile: fileURLToPath(config), logLevel: 'warn' });
}
