import { existsSync } from 'node:fs';
import path from 'node:path';

const { env } = process;

function replacePath(url: string, pathname: string) {
  return Object.assign(new URL(url), { pathname }).href;
}

// `npm run export:preview` builds the default API port into the bundle.
const API_PORT = env.E2E_API_PORT ?? '8010';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const FAKE_PAYMENT_PORT = Number(env.E2E_FAKE_PAYMENT_PORT ?? 8011);
export const PREVIEW_PORT = Number(env.E2E_PREVIEW_PORT ?? 8012);

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const MAIL_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server/var/e2e-mail');

export const CHROMIUM_PATH =
  env.CHROMIUM_PATH ??
  [
    '/usr/bin/chromium-headless-shell',
    '/usr/bin/chromium',
    '/usr/bin/chromium-browser',
    '/usr/bin/google-chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ].find(existsSync);

/** The tests share the developer's PostgreSQL and Redis servers, but use their own databases on them. */
export const SERVER_ENVIRONMENT = {
  API_PORT,
  FAKE_PAYMENT_PORT: String(FAKE_PAYMENT_PORT),
  DATABASE_URL: env.E2E_DATABASE_URL ?? replacePath(env.DATABASE_URL ?? 'postgres://localhost', '/twirl_e2e'),
  REDIS_URL: env.E2E_REDIS_URL ?? replacePath(env.REDIS_URL ?? 'redis://localhost:6379', '/15'),
  EMAIL_URL: `filemail:///${MAIL_DIRECTORY}`,
  SIGN_IN_RATE_LIMIT: '1000/min',
};
