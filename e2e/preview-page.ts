import { randomUUID } from 'node:crypto';

import { chromium, type Page } from 'playwright-core';
import { z } from 'zod';

import { findChromiumPath } from '../dev/prerequisites';

/**
 * The API address that the preview is built with; Chromium maps it to the server's port. Metro
 * caches the address in a production bundle, so it must be the same in every run.
 */
export const PREVIEW_API_URL = 'http://api.localhost';

const PHONE_VIEWPORT = { width: 393, height: 852 };
const STEP_TIMEOUT_MS = 120_000;

export interface PreviewAddresses {
  previewUrl: string;
  /** The server that receives the requests to `PREVIEW_API_URL`. */
  apiUrl: string;
}

/** Opens the preview in a Chromium that reaches only loopback. Closing the page's context ends it. */
export async function openPreview(
  { previewUrl, apiUrl }: PreviewAddresses,
  extraFlags: string[] = [],
): Promise<Page> {
  const resolverRules = [
    `MAP ${new URL(PREVIEW_API_URL).host} ${new URL(apiUrl).host}`,
    'MAP * ~NOTFOUND',
    'EXCLUDE 127.0.0.1',
    'EXCLUDE localhost',
  ];
  // The empty path selects a temporary profile. An incognito context keeps files in the browser
  // process, which makes each SQLite page access a round trip.
  const context = await chromium.launchPersistentContext('', {
    viewport: PHONE_VIEWPORT,
    permissions: ['microphone'],
    executablePath: findChromiumPath(),
    args: [`--host-resolver-rules=${resolverRules.join(', ')}`, ...extraFlags],
  });
  const page = await context.newPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.goto(previewUrl);
  return page;
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Signs in to a new account with the code that the server at `apiUrl` mailed. */
export async function signIn(page: Page, apiUrl: string): Promise<void> {
  const email = `${randomUUID()}@example.com`;
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send code');
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.waitFor();

  const response = await fetch(`${apiUrl}/dev/inbox?email=${encodeURIComponent(email)}`);
  await codeInput.fill(z.object({ code: z.string() }).parse(await response.json()).code);
  await page.getByText('No recordings yet').waitFor();
}
