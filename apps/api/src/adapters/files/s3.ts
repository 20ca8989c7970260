import type { Readable } from 'node:stream';
import { S3 } from '@aws-sdk/client-s3';
import type { FileStore } from './file-store';

/** The region and credentials come from the AWS SDK's usual sources, such as `AWS_REGION`. */
export function s3Store(Bucket: string, endpoint?: string): FileStore {
  const s3 = new S3({
    endpoint,
    // Other stores seldom give each bucket a host name.
    forcePathStyle: endpoint !== undefined,
    // By default the SDK waits for ever on a store that has gone quiet.
    requestHandler: { connectionTimeout: 3000, socketTimeout: 10_000 },
  });

  return {
    async put(Key, Body, ContentType) {
      await s3.putObject({ Bucket, Key, Body, ContentType });
    },
    get: async (Key) => (await s3.getObject({ Bucket, Key })).Body as Readable,
    async delete(Key) {
      await s3.deleteObject({ Bucket, Key });
    },
  };
}
