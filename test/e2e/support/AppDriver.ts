import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/** Operates the preview through its accessible roles and names, as a user does. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async openApp(...scenarios: string[]) {
    await this.page.goto(`/?scenario=${scenarios}`);
    await this.expectText('Washwright');
  }

  /** The last match is the topmost one, because sheets and dialogs render after the page. */
  getControl(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.locator('#phone').getByRole(role, { name, exact: true }).last();
  }

  getText(text: Name): Locator {
    return this.page.locator('#phone').getByText(text, { exact: true }).filter({ visible: true });
  }

  async expectText(text: Name) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  /** Presses each button in turn. */
  async pressButton(...names: Name[]) {
    for (const name of names) {
      await this.getControl('button', name).click();
    }
  }

  /** Presses each row or tile in turn, by its title. */
  async pressText(...texts: Name[]) {
    for (const text of texts) {
      await this.getText(text).last().click();
    }
  }

  async typeText(label: string, text: string) {
    await this.page.locator(`#phone :is(input, textarea)[aria-label="${label}"]`).last().fill(text);
  }

  /** Clicks a button or checkbox of the dev panel. */
  async pressPanelControl(label: string) {
    await this.page.getByRole('button', { name: 'Dev panel' }).click();
    await this.page.locator('#panel').getByText(label, { exact: true }).click();
    await this.page.getByRole('button', { name: 'Dev panel' }).click();
  }

  async openFile(file: Parameters<Locator['setInputFiles']>[0]) {
    await this.page.getByLabel('Open a file with the app').setInputFiles(file);
  }

  /** Presses on `source` until its row lifts, and moves it to the height of `target`. */
  async dragRow(source: Locator, target: Locator) {
    await source.hover();
    const [from, to] = [(await source.boundingBox())!, (await target.boundingBox())!];
    await this.page.mouse.down();
    await this.page.getByTestId('lifted-row').waitFor();
    await this.page.mouse.move(from.x + from.width / 2, to.y + to.height / 2, { steps: 30 });
  }

  async dropRow() {
    await this.page.mouse.up();
    await this.page.getByTestId('lifted-row').waitFor({ state: 'detached' });
  }

  async createSet(name: string, modelCode?: string) {
    await this.pressButton('Create');
    await this.typeText('Set name', name);
    await this.pressButton('Create set');
    if (modelCode) {
      await this.pressText('Choose machine model');
      await this.chooseModel(modelCode);
    }
  }

  async chooseModel(modelCode: string) {
    await this.getControl('radio', modelCode.slice(0, 2)).click();
    await this.getControl('radio', new RegExp(`^${modelCode} `)).click();
    await this.pressButton(`Use ${modelCode}`);
  }

  async connectToMachine(name: string) {
    await this.pressButton('Connect');
    await this.pressButton(new RegExp(`^${name} `));
    await this.expectText('Connected');
  }

  /** From the Sets list to the first page before the write. */
  async startTransfer(setName: Name, machineName: string) {
    await this.pressText(setName);
    await this.pressButton('Transfer to machine', new RegExp(`^${machineName} `));
  }
}
