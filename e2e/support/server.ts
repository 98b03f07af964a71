import { execFile } from 'node:child_process';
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

const sampleImages = new Map<string, TestFile>();

/** Returns a file under server/dev/samples, such as `people/figure_1.svg`, as a PNG. */
export async function loadSampleImage(samplePath: string) {
  const image = sampleImages.get(samplePath) ?? (await rasterizeSample(samplePath));
  sampleImages.set(samplePath, image);
  return image;
}

async function rasterizeSample(samplePath: string): Promise<TestFile> {
  const base64Png = await runDjango(`
import base64
from dev.sample_files import SAMPLES_DIRECTORY, read_sample_bytes
print(base64.b64encode(read_sample_bytes(SAMPLES_DIRECTORY / ${JSON.stringify(samplePath)})).decode())`);
  return { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from(base64Png, 'base64') };
}
