import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_DIRECTORY, SERVER_ENVIRONMENT } from './environment';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

/** Runs a management command against the test database. Resolves to its output. */
export async function runManage(...commandArguments: string[]) {
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'manage', '--', ...commandArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout.trim();
}

/** Runs Python code in Django's shell, where every model is imported. Resolves to what it prints. */
export function runDjango(code: string) {
  return runManage('shell', '--verbosity', '0', '--command', code);
}

/** Returns a file under server/dev/samples, such as `people/figure_1.svg`, as the PNG that `load_sample_data` cached. */
export async function loadSampleImage(samplePath: string): Promise<TestFile> {
  const svg = await readFile(path.join(REPOSITORY_DIRECTORY, 'server/dev/samples', samplePath));
  const digest = createHash('sha256').update(svg).digest('hex');
  const buffer = await readFile(path.join(REPOSITORY_DIRECTORY, 'server/var/sample-rasters', `${digest}.png`));
  return { name: 'photo.png', mimeType: 'image/png', buffer };
}
