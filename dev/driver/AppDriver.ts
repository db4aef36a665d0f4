import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

/** The distance that the pointer travels before the pan gesture starts to move the row. */
const PAN_SLOP = 15;

/** Operates the preview through its accessible roles and names, as a user does. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async openApp(...scenarios: string[]): Promise<void> {
    await this.page.goto(`/?scenario=${scenarios}`);
    await this.waitForText('Washwright');
  }

  /** The last match is the topmost one, because sheets and dialogs render after the page. */
  getControl(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.locator('#phone').getByRole(role, { name, exact: true }).last();
  }

  getText(text: Name): Locator {
    return this.page.locator('#phone').getByText(text, { exact: true }).filter({ visible: true });
  }

  async waitForText(text: Name): Promise<void> {
    await this.getText(text).first().waitFor();
  }

  /** Playwright would also wait for a double-tap guard, but its retries take twice as long. */
  async pressElement(locator: Locator): Promise<void> {
    await locator.waitFor();
    await this.page.waitForFunction("!document.querySelector('[data-testid=double-tap-guard]')");
    await locator.click();
  }

  /** Presses each button in turn. */
  async pressButton(...names: Name[]): Promise<void> {
    for (const name of names) {
      await this.pressElement(this.getControl('button', name));
    }
  }

  /** Presses each row or tile in turn, by its title. */
  async pressText(...texts: Name[]): Promise<void> {
    for (const text of texts) {
      await this.pressElement(this.getText(text).last());
    }
  }

  async typeText(label: string, text: string): Promise<void> {
    await this.page.locator(`#phone :is(input, textarea)[aria-label="${label}"]`).last().fill(text);
  }

  /** Clicks a button or checkbox of the dev panel. */
  async pressPanelControl(label: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Dev panel' }).click();
    await this.page.locator('#panel').getByText(label, { exact: true }).click();
    await this.page.getByRole('button', { name: 'Dev panel' }).click();
  }

  async openFile(file: Parameters<Locator['setInputFiles']>[0]): Promise<void> {
    await this.page.getByLabel('Open a file with the app').setInputFiles(file);
  }

  /** Presses on `source` until its row lifts, and moves it to the height of `target`. */
  async dragRow(source: Locator, target: Locator): Promise<void> {
    // A row that is lifted near an edge scrolls the list.
    await source.evaluate(element => element.scrollIntoView({ block: 'center' }));
    await source.hover();
    const [from, to] = await Promise.all(
      [source, target].map(locator => locator.evaluate(element => element.getBoundingClientRect()))
    );
    await this.page.mouse.down();
    await this.page.getByTestId('lifted-row').waitFor();
    await this.page.mouse.move(
      from.x + from.width / 2,
      to.y + to.height / 2 + Math.sign(to.y - from.y) * PAN_SLOP,
      { steps: 30 }
    );
  }

  async dropRow(): Promise<void> {
    await this.page.mouse.up();
    await this.page.getByTestId('lifted-row').waitFor({ state: 'detached' });
  }

  async createSet(name: string, modelCode?: string): Promise<void> {
    await this.pressButton('Create');
    await this.typeText('Set name', name);
    await this.pressButton('Create set');
    if (modelCode) {
      await this.pressText('Choose machine model');
      await this.chooseModel(modelCode);
    }
  }

  async chooseModel(modelCode: string): Promise<void> {
    await this.pressElement(this.getControl('radio', modelCode.slice(0, 2)));
    await this.getControl('radio', new RegExp(`^${modelCode} `)).click();
    await this.pressButton(`Use ${modelCode}`);
  }

  async connectToMachine(name: string): Promise<void> {
    await this.pressButton('Connect');
    await this.pressButton(new RegExp(`^${name} `));
    await this.waitForText('Connected');
  }

  /** From the Sets list to the first page before the write. */
  async startTransfer(setName: Name, machineName: string): Promise<void> {
    await this.pressText(setName);
    await this.pressButton('Transfer to machine', new RegExp(`^${machineName} `));
  }
}
