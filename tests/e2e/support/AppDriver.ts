import { readFile } from 'node:fs/promises';

import { createI18n } from '@/src/data/locales/createI18n';
import { DOCUMENT_KEY } from '@/src/data/storage/storageKeys';

import { waitUntilStable } from './waitUntilStable';

/** Operates the browser preview as a user would. `t` gives the labels in the app's language. */
export class AppDriver {
  constructor(page, locale) {
    this.page = page;
    this.t = createI18n(locale).t;
  }

  /** Stores `storedText` before the first page load only, so a reload keeps the user's changes. */
  storeDocument(storedText) {
    return this.page.addInitScript(
      ([key, value]) => {
        if (sessionStorage.getItem('isSeeded')) return;
        sessionStorage.setItem('isSeeded', 'true');
        localStorage.setItem(key, value);
      },
      [DOCUMENT_KEY, storedText],
    );
  }

  async open(path = '/', storedText = null) {
    if (storedText !== null) await this.storeDocument(storedText);
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Screens beneath the current one stay mounted, so only visible text counts. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  /** Returns the first button whose label contains `text`, such as a card, row or suggestion. */
  getRow(text) {
    return this.page.getByRole('button', { name: text }).first();
  }

  tapRow(text) {
    return this.getRow(text).click();
  }

  tapTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Scrolls down until a virtualized list has rendered `locator`, then brings it into view. */
  async scrollTo(locator) {
    await this.page.mouse.move(160, 320);
    while (!(await locator.isVisible())) {
      await this.page.mouse.wheel(0, 2000);
      await waitUntilStable(this.page);
    }
    await locator.scrollIntoViewIfNeeded();
  }

  selectOption(label, value) {
    return this.page.getByRole('combobox', { name: label }).selectOption(value);
  }

  async pickSuggestion(fieldName, query, suggestion) {
    await this.getField(fieldName).pressSequentially(query);
    await this.tapRow(suggestion);
  }

  async chooseFile(buttonText, content) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapRow(buttonText);
    await (
      await fileChooser
    ).setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  /** Taps a button that saves or shares a file, and resolves with the file's bytes. */
  async downloadFile(buttonName) {
    const download = this.page.waitForEvent('download');
    await this.tapButton(buttonName);
    return readFile(await (await download).path());
  }

  writeClipboard(text) {
    return this.page.evaluate((value) => navigator.clipboard.writeText(value), text);
  }

  setOutcomes(outcomes) {
    return this.page.evaluate((values) => Object.assign(globalThis.rigfolioDev.outcomes, values), outcomes);
  }
}
