import type { Browser, BrowserContextOptions } from 'playwright-core';

const FIRST_BUNDLE_MS = 300_000;

/** Opens the browser preview as a new user, with the moves that a script makes in it. */
export async function openPreview(browser: Browser, url: string, options: BrowserContextOptions) {
  const page = await browser.newPage(options);
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(url, { timeout: FIRST_BUNDLE_MS });

  function control(name: string | RegExp) {
    const named = { name, exact: true };
    return page
      .getByRole('button', named)
      .or(page.getByRole('link', named))
      .or(page.getByRole('tab', named))
      .or(page.getByRole('switch', named))
      .first();
  }

  const text = (content: string | RegExp) =>
    page.getByText(content).filter({ visible: true }).last();
  const tap = (name: string | RegExp) => control(name).click();
  const type = (name: string, value: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(value);

  async function inDevPanel(act: () => Promise<void>) {
    await tap('Open the dev panel');
    await act();
    await tap('Close the dev panel');
  }

  return {
    page,
    control,
    text,
    tap,
    type,
    see: (content: string | RegExp) => text(content).waitFor(),
    back: () => tap(/back$/i),
    flip: (option: string) => inDevPanel(() => tap(option)),
    setDate: (date: string) => inDevPanel(() => type('Set the date', date)),
    async close() {
      await page.close();
      return errors;
    },
  };
}

export type Preview = Awaited<ReturnType<typeof openPreview>>;
