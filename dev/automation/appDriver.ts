import { expect, type Locator, type Page } from '@playwright/test';

import { readVisibleText } from './visibleText';

export interface InputFile {
  name: string;
  buffer: Buffer;
}

/** Operates the English interface through its screens. Shared by the end-to-end tests and the benchmarks. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getBookItems(title?: string): Locator {
    return this.page.getByTestId('book-item').filter({ hasText: title });
  }

  getPositionLabel(): Locator {
    return this.page.getByTestId('reader-position');
  }

  /** Picks `files`, given as paths or as contents, and leaves the import sheet open. */
  async pickFiles(files: string[] | InputFile[]): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('Import').click();
    const isPathList = files.every((file) => typeof file === 'string');
    await (
      await fileChooser
    ).setFiles(isPathList ? files : files.map((file) => ({ ...file, mimeType: 'application/octet-stream' })));
  }

  async importFiles(files: string[] | InputFile[]): Promise<void> {
    await this.pickFiles(files);
    await this.getButton('Done').click({ timeout: 120_000 });
  }

  async openBook(title?: string): Promise<void> {
    await this.getBookItems(title).first().click();
    await this.getPositionLabel().waitFor();
  }

  async showReaderBars(): Promise<void> {
    if (!(await this.getButton('Contents').isVisible()))
      await this.getButton('Show or hide the toolbars').click();
  }

  async pressReaderButton(name: string): Promise<void> {
    await this.showReaderBars();
    await this.getButton(name).click();
  }

  async closeBook(): Promise<void> {
    await this.pressReaderButton('Back');
    await this.getPositionLabel().waitFor({ state: 'detached' });
  }

  async closeSheet(): Promise<void> {
    await this.getButton('Close').click();
  }

  /** Returns the words of the book that are on screen. */
  getVisibleText(): Promise<string> {
    return readVisibleText(this.page);
  }

  /** Runs `action` and waits until different text is on screen. */
  async waitForPageChange(action: () => Promise<unknown>): Promise<void> {
    const previousText = await this.getVisibleText();
    await action();
    await expect.poll(() => this.getVisibleText()).not.toBe(previousText);
  }

  /** Taps the page at `fraction` of the screen width. */
  async tapPage(fraction: number): Promise<void> {
    const { width = 0, height = 0 } = this.page.viewportSize() ?? {};
    await this.page.touchscreen.tap(width * fraction, height / 2);
  }

  async turnPages(pageCount: number): Promise<void> {
    for (let index = 0; index < pageCount; index++) await this.waitForPageChange(() => this.tapPage(0.97));
  }
}
