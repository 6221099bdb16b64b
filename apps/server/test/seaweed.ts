import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { vi } from 'vitest';

import type { S3Settings } from '../src/storage/s3Storage.ts';
import { freePort } from './freePort.ts';

const SERVICES = ['master', 'volume', 'filer', 's3'];
const START_TIMEOUT_MS = 120_000;

const FLAGS = [
  '-s3',
  '-ip=127.0.0.1',
  '-ip.bind=127.0.0.1',
  '-master.telemetry=false',
  '-master.volumeSizeLimitMB=64',
  '-volume.max=32',
  '-s3.port.iceberg=0',
];

export function bucketAt(endpoint: string): S3Settings {
  const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
  return { kind: 's3', bucket: 'media', region: 'us-east-1', endpoint, credentials };
}

/** A real S3 server on loopback, with one empty bucket. It needs `weed` on the PATH. */
export async function startSeaweed(): Promise<{ settings: S3Settings; close(): Promise<void> }> {
  const directory = await mkdtemp(join(tmpdir(), 'stepjam-seaweed-'));

  const ports = new Map<string, number>();
  for (const service of SERVICES) {
    ports.set(`${service}.port`, await freePort());
    ports.set(`${service}.port.grpc`, await freePort());
  }
  const portFlags = [...ports].map(([name, port]) => `-${name}=${port}`);
  const socketFlags = ['filer', 's3'].map(
    (name) => `-${name}.localSocket=${join(directory, `${name}.sock`)}`,
  );

  const settings = bucketAt(`http://127.0.0.1:${ports.get('s3.port')}`);
  const weed = spawn(
    'weed',
    [`-logdir=${directory}`, 'server', `-dir=${directory}`, ...FLAGS, ...portFlags, ...socketFlags],
    {
      cwd: directory,
      stdio: 'ignore',
      env: {
        PATH: process.env.PATH,
        AWS_ACCESS_KEY_ID: settings.credentials?.accessKeyId,
        AWS_SECRET_ACCESS_KEY: settings.credentials?.secretAccessKey,
      },
    },
  );
  await once(weed, 'spawn');
  const exited = once(weed, 'exit');

  async function close(): Promise<void> {
    weed.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true });
  }

  try {
    const client = new S3Client({ ...settings, forcePathStyle: true });
    const createBucket = new CreateBucketCommand({ Bucket: settings.bucket });
    await vi.waitFor(() => client.send(createBucket), { timeout: START_TIMEOUT_MS, interval: 500 });
    return { settings, close };
  } catch (error) {
    await close();
    throw error;
  }
}
