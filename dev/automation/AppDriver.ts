import type {Locator, Page} from '@playwright/test';
import type {Scenario} from '../standIns/scenario';

const LONG_PRESS_MS = 800;

/** Operates the browser build as a viewer does. Shared by tests, benchmarks and screenshots. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async openApp(url = '/'): Promise<void> {
    await this.page.goto(url);
    await this.page.getByRole('tablist').waitFor();
  }

  async setScenario(scenario: Partial<Scenario>): Promise<void> {
    await this.page.evaluate(
      `scenarioStore.setState(${JSON.stringify(scenario)})`,
    );
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({visible: true});
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getDialogButton(name: string | RegExp): Locator {
    return this.page
      .getByRole('dialog')
      .getByRole('button', {name, exact: true});
  }

  getItems(testId: string): Locator {
    return this.page.getByTestId(testId).filter({visible: true});
  }

  getTitleField(): Locator {
    return this.page.getByRole('textbox', {name: 'Movie or show title'});
  }

  getChip(languageName: string): Locator {
    return this.page
      .getByRole('main')
      .getByRole('checkbox', {name: `${languageName},`});
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', {name}).click();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async selectSegment(name: string): Promise<void> {
    await this.page.getByRole('radio', {name}).click();
  }

  async selectOption(pickerName: string, label: string): Promise<void> {
    await this.page
      .getByRole('combobox', {name: pickerName})
      .selectOption({label});
  }

  async toggleSource(name: string): Promise<void> {
    await this.openTab('Settings');
    await this.page.getByRole('switch', {name}).click();
  }

  async saveConnection(name: string, address: string): Promise<void> {
    await this.openTab('Settings');
    await this.pressButton(/^Connections/);
    await this.pressButton(new RegExp(`^${name},`));
    await this.page.getByRole('textbox', {name: 'Address'}).fill(address);
    await this.pressButton('Check and save');
  }

  async longPressItem(item: Locator): Promise<void> {
    await item.click({delay: LONG_PRESS_MS});
  }

  async swipeItemLeft(item: Locator): Promise<void> {
    await item.dragTo(item, {
      sourcePosition: {x: 260, y: 30},
      targetPosition: {x: 60, y: 30},
      steps: 10,
      force: true,
    });
  }

  async searchTitle(query: string): Promise<void> {
    await this.getTitleField().fill(query);
    await this.getTitleField().press('Enter');
  }

  /** Opens the results of a movie, or the episode sheet of a show. */
  async pickFirstMatch(query: string): Promise<void> {
    await this.searchTitle(query);
    await this.getItems('title-match').first().click();
  }

  async openEpisode(query: string): Promise<void> {
    await this.pickFirstMatch(query);
    await this.pressButton('Find subtitles');
  }

  /** Scrolls the virtualised results to the row that contains `text`, and opens it. */
  async openResult(text: string): Promise<void> {
    const rows = this.getItems('subtitle-row');
    const row = rows.filter({hasText: text});
    await rows.first().waitFor();
    await this.page
      .getByRole('progressbar', {name: 'Searching sources'})
      .waitFor({state: 'hidden'});
    const scroller = await rows.first().evaluateHandle(findScrollContainer);
    const height = await scroller.evaluate(element => element.scrollHeight);
    for (let top = 0; top < height && !(await row.isVisible()); top += 400) {
      await scroller.evaluate((element, y) => element.scroll(0, y), top);
      await this.waitForPaint();
    }
    await row.click();
  }

  async downloadResult(text: string): Promise<void> {
    await this.openResult(text);
    await this.pressButton('Download');
    await this.getItems('preview-cue').first().waitFor();
  }

  /** From a file's detail screen, opens Translate and chooses the target. */
  async openTranslate(languageName: string): Promise<void> {
    await this.pressButton('Translate');
    await this.selectOption('Target language', languageName);
  }

  async startTranslation(languageName: string): Promise<void> {
    await this.openTranslate(languageName);
    await this.pressButton(/^Download models?$/);
    await this.pressButton('Start');
  }

  async waitForPaint(): Promise<void> {
    await this.page.evaluate(
      'new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 50)))',
    );
  }
}

/** Runs in the page. */
function findScrollContainer(element: Element): Element {
  let container = element;
  while (
    container.parentElement &&
    getComputedStyle(container).overflowY !== 'auto'
  ) {
    container = container.parentElement;
  }
  return container;
}
