import { request } from '@playwright/test';

const COLD_BUILD_TIMEOUT_MS = 600_000;

/** Makes Metro build the bundle once, so that a cold cache does not count against the first test. */
export default async function buildPreviewBundle() {
  const client = await request.newContext({
    baseURL: process.env.PREVIEW_URL,
    timeout: COLD_BUILD_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await client.get('/')).text();
  for (const scriptPath of html.match(/(?<=<script src=")[^"]+/g) ?? []) {
    await client.get(scriptPath);
  }
  await client.dispose();
}
