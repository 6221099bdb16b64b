import { Readable } from 'node:stream';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { StorageSettings } from '../settings.ts';
import { assertSafePath, StorageError, type Storage } from './storage.ts';

/** Left alone, the SDK waits for ever on a bucket that has gone silent. */
const TIMEOUTS_MS = { connectionTimeout: 5000, socketTimeout: 30_000 };

export type S3Settings = Extract<StorageSettings, { kind: 's3' }>;

export function createS3Storage({ bucket, region, endpoint, credentials }: S3Settings): Storage {
  const client = new S3Client({
    region,
    endpoint,
    credentials,
    // Self-hosted stores have no host name for each bucket.
    forcePathStyle: endpoint !== undefined,
    // Each listener holds a socket for as long as they download, so the default 50 would queue.
    requestHandler: {
      ...TIMEOUTS_MS,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  async function list(folder: string): Promise<string[]> {
    assertSafePath(folder);
    const pages = paginateListObjectsV2(
      { client },
      { Bucket: bucket, Prefix: `${folder}/`, Delimiter: '/' },
    );
    const paths: string[] = [];

    try {
      for await (const { Contents = [] } of pages) {
        paths.push(...Contents.flatMap(({ Key }) => Key ?? []));
      }
      return paths;
    } catch (error) {
      throw new StorageError(error);
    }
  }

  return {
    list,

    async put(path, content) {
      assertSafePath(path);

      try {
        await new Upload({ client, params: { Bucket: bucket, Key: path, Body: content } }).done();
      } catch (error) {
        throw new StorageError(error);
      }
    },

    async get(path, range) {
      assertSafePath(path);
      const request = {
        Bucket: bucket,
        Key: path,
        Range: range && `bytes=${range.start}-${range.end}`,
      };

      try {
        const { Body } = await client.send(new GetObjectCommand(request));
        return Body instanceof Readable ? Body : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw new StorageError(error);
      }
    },

    async remove(path) {
      const keys = [...(await list(path)), path];

      try {
        for (const key of keys) {
          await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
        }
      } catch (error) {
        throw new StorageError(error);
      }
    },
  };
}
