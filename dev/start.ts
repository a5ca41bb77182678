import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

import { API_PORT, METRO_PORT } from './ports';

function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

if (!existsSync('server/node_modules')) {
  console.error('The server packages are not installed. Run `npm ci --prefix server` first.');
  process.exit(1);
}

if (existsSync('.env')) process.loadEnvFile();
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${getLanHost()}:${API_PORT}`;

console.log(`Preview:         http://localhost:${METRO_PORT}/index.html`);
console.log(`Outbox:          http://localhost:${API_PORT}/dev/outbox`);
console.log(`API for a phone: ${phoneApiUrl}\n`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev --prefix server', env: { PORT: API_PORT } },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: {
        EXPO_PUBLIC_API_URL: phoneApiUrl,
        EXPO_PUBLIC_FOLDER: 'dev/preview/public',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'yellow'] },
);

// The process that failed has already printed its reason.
result.catch(() => process.exit(1));
