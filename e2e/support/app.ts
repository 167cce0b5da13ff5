import { expect, type Page } from '@playwright/test';
import type { FarmCaller } from '../../backend/testing/client';

/** Drives the app as a person would: by what is written on the screen in view. */
export class App {
  constructor(readonly page: Page) {}

  /** Opens a screen by its address, signed in as that caller. */
  async open(farm: FarmCaller, path = '', language = 'en') {
    const session = { server: farm.urls[0], language, account: farm.session, farmId: farm.id };
    session.account = await farm.post('/auth/refresh');
    await this.page.goto(`${session.server}/health`);
    await this.page.evaluate(
      (data) => localStorage.setItem('aquafarm/session', JSON.stringify({ v: 1, data })),
      session,
    );
    await this.page.goto(`${session.server}/app/${path}`);
  }

  /** A text must match whole; a pattern need not. */
  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  input = (name: string | RegExp) => this.page.getByRole('textbox', { name, exact: true });
  /** The first in view that has these words. Screens under the top one do not count. */
  text = (text: string | RegExp) =>
    this.page.getByText(text).and(this.page.locator(':not([aria-hidden=true] *):visible')).first();

  tap = (name: string | RegExp) => this.button(name).click();
  tab = (name: string) => this.page.getByRole('tab', { name, exact: true }).click();
  /** A pill or a choice card. */
  choose = (name: string | RegExp) => this.page.getByRole('radio', { name, exact: true }).click();
  tick = (name: string | RegExp) => this.page.getByRole('checkbox', { name }).click();
  sees = (text: string | RegExp) => expect(this.text(text)).toBeVisible();
  /** A tile of Figures, or a Fact. */
  seesFigure = (label: string, value: string) =>
    expect(this.page.getByRole('group', { name: `${label}: ${value}`, exact: true }).first()).toBeVisible();

  async fill(values: Record<string, string>) {
    for (const [label, text] of Object.entries(values)) await this.input(label).fill(text);
  }

  /** Picks the first option that has these words. */
  async select(label: string, option: string) {
    const picker = this.page.getByRole('combobox', { name: label, exact: true });
    await picker.selectOption(await picker.locator('option', { hasText: option }).first().getAttribute('value'));
  }

  /** Picks a day in the calendar of a date field. */
  async pickDay(label: string, day: string) {
    await this.tap(new RegExp(`^${label}: `));
    const sheet = this.page.getByRole('dialog');
    const month = new Date(day).toLocaleString('en', { month: 'long', timeZone: 'UTC' });
    const shown = async (id: string) => (await sheet.getByTestId(id).textContent())!;
    while ((await shown('btn-year')) !== day.slice(0, 4) || (await shown('btn-month')) !== month) {
      const isLate = Date.parse(`1 ${await shown('btn-month')} ${await shown('btn-year')} UTC`) > Date.parse(day);
      await sheet.getByTestId(isLate ? 'btn-prev' : 'btn-next').click();
    }
    await sheet.getByRole('button', { name: String(Number(day.slice(8))), exact: true }).click();
  }

  /** Taps Save, and waits until the form has closed. */
  async save(label = 'Save') {
    await this.tap(label);
    await expect(this.button(label)).toBeHidden();
  }

  /** Fails on what axe finds serious on the screen in view. */
  async isAccessible() {
    await this.page.evaluate((await import('axe-core')).default.source);
    const { violations } = await this.page.evaluate(() => (window as any).axe.run());
    const serious = violations.filter(({ impact }: any) => impact === 'serious' || impact === 'critical');
    expect(serious.map(({ id, nodes }: any) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);
  }
}
