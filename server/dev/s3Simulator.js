import S3rver from 's3rver';

const BUCKET = 'palier';
// S3rver accepts only this access key, and does not verify version 4 signatures.
const ACCESS_KEY = 'S3RVER';

/** Serves one S3 bucket on a free loopback port, with its objects under `directory`. */
export async function startS3Simulator(directory) {
  const simulator = new S3rver({
    address: '127.0.0.1',
    port: 0,
    directory,
    configureBuckets: [{ name: BUCKET }],
    silent: true,
  });
  const { port } = await simulator.run();

  return {
    settings: {
      S3_ENDPOINT: `http://127.0.0.1:${port}`,
      S3_BUCKET: BUCKET,
      S3_REGION: 'us-east-1',
      S3_ACCESS_KEY_ID: ACCESS_KEY,
      S3_SECRET_ACCESS_KEY: ACCESS_KEY,
    },
    stop: () => simulator.close(),
  };
}
