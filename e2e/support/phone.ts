import { expect, type Page } from '@playwright/test';

import type * as preview from '../../dev/preview/previewServices';

declare global {
  interface Window {
    preview: Pick<typeof preview, 'fakes' | 'services'>;
  }
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Drives the app preview in `page` against the server at serverUrl. */
export async function createPhone(page: Page, serverUrl: string) {
  await page.addInitScript((url) => {
    if (location.protocol === 'http:') localStorage.setItem('previewApiUrl', url);
  }, serverUrl);

  return {
    /** Opens `path` while signed out, then signs in. */
    async signIn({ email }: { email: string }, path = '/') {
      await page.goto(path);
      await page.getByRole('button', { name: 'Sign in with Apple' }).click();
      await page.getByLabel('Or any email address').fill(email);
      await page.getByRole('button', { name: 'Continue' }).click();
      await expect(page).not.toHaveURL(/sign-in/);
    },
    setOnline: (isOnline: boolean) =>
      page.evaluate((value) => window.preview.fakes.network.setOnline(value), isOnline),
  };
}
