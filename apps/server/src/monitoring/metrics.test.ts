import { expect, test } from 'vitest';

import { freePort } from '../../test/freePort.ts';
import { useTestServer } from '../../test/testServer.ts';

const metricsPort = await freePort();
const server = useTestServer({ METRICS_PORT: String(metricsPort) });

async function scrape() {
  return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
}

test('requests are counted by the pattern of their route', async () => {
  await server.anonymous.get('/sign-in/one');
  await server.anonymous.get('/sign-in/another');

  await expect
    .poll(scrape)
    .toContain(
      'stepjam_request_duration_seconds_count{method="GET",route="/sign-in/:token",status="200"} 2',
    );
});

test('the length of the job queue is given', async () => {
  expect(await scrape()).toMatch(/^stepjam_queued_jobs \d+$/m);
});

test('the public port does not serve the figures', async () => {
  expect((await server.anonymous.get('/metrics')).statusCode).toBe(404);
});
