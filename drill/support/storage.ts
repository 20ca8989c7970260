import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import { freePort } from '../../scripts/postgres';

const credentials = { accessKeyId: 'drill', secretAccessKey: 'made-up-secret' };
const Bucket = 'files';

/** SeaweedFS as an S3 store on loopback, from the `weed` program on the PATH. */
export async function startStorage(folder: string) {
  const identity = { accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey };
  const identities = [
    { name: 'drill', credentials: [identity], actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const flags = ['-ip=127.0.0.1', '-dir=.', '-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'];
  flags.push('-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-volume.max=32');
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[part] = await freePort();
    flags.push(`-${part}.port=${ports[part]}`, `-${part}.port.grpc=${await freePort()}`);
  }
  const endpoint = `http://127.0.0.1:${ports.s3}`;
  const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const patiently = (work) => vi.waitFor(work, { timeout: 180_000, interval: 500 });

  const server = spawn('weed', ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  await once(server, 'spawn');
  const exited = once(server, 'exit');
  await patiently(() => s3.createBucket({ Bucket }));
  await patiently(() => s3.putObject({ Bucket, Key: 'probe', Body: 'x'.repeat(9999) }));

  return {
    environment: {
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
      AWS_REGION: 'us-east-1',
      AWS_ACCESS_KEY_ID: credentials.accessKeyId,
      AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      AWS_EC2_METADATA_DISABLED: 'true',
      // On Node 20 the SDK warns of its next release, at each of many starts.
      NODE_NO_WARNINGS: '1',
    },
    /** Frozen, it takes connections and answers none, which is harder on a caller than a refusal. */
    freeze: () => server.kill('SIGSTOP'),
    thaw: () => server.kill('SIGCONT'),
    async keysUnder(Prefix: string) {
      const { Contents = [] } = await s3.listObjectsV2({ Bucket, Prefix });
      return Contents.map((file) => file.Key);
    },
    async stop() {
      server.kill('SIGKILL');
      await exited;
    },
  };
}
