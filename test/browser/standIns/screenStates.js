import {downloadMatrixRelease, selectOnlyLanguage} from '../steps';

const EMPTY_TRANSLATOR_MODULE = `export const createTranslatorStandIn = () =>
  ({translate: async () => '', releaseModel: async () => {}});`;

const openMatrix = app => app.pickFirstMatch('the matrix');

async function startLongTranslation(app) {
  await app.setScenario({translationDelayMs: 60});
  await downloadMatrixRelease(app, 'FraMeSToR');
  await app.startTranslation('Hebrew');
}

async function selectOnlySwedish(app) {
  await openMatrix(app);
  await selectOnlyLanguage(app, 'swedish');
}

/** Each state has a scenario, the steps that reach it and a text that identifies it. */
export const SCREEN_STATES = {
  'search empty': {text: 'Search a movie or show to begin.'},
  'search offline': {scenario: {network: 'offline'}, text: 'You’re offline'},
  'search hint': {steps: app => app.searchTitle('a'), text: 'Type at least'},
  'search blocked': {
    async steps(app) {
      await app.toggleSource('General 1');
      await app.toggleSource('General 2');
      await app.openTab('Search');
    },
    text: 'Enable at least one source',
  },
  'search recents': {
    async steps(app) {
      for (const query of ['dr strangelove', 'amelie']) {
        await app.pickFirstMatch(query);
        await app.openTab('Search');
      }
      for (const query of ['פאודה', 'breaking bad s2e5']) {
        await app.openEpisode(query);
        await app.openTab('Search');
      }
    },
    text: 'Recent',
  },
  matches: {steps: app => app.searchTitle('dune'), text: 'Exact matches'},
  'matches long names': {
    steps: app => app.searchTitle('the'),
    text: 'Closest matches',
  },
  'matches right to left': {
    steps: app => app.searchTitle('ואלס'),
    text: 'ואלס עם באשיר',
  },
  'matches loading': {
    scenario: {titleDelayMs: 7000},
    steps: app => app.searchTitle('dune'),
    text: 'Movie',
  },
  'matches empty': {
    async steps(app) {
      await app.selectSegment('Movie');
      await app.searchTitle('fleabag');
    },
    text: 'No titles found',
  },
  'matches error': {
    scenario: {titleSearch: 'fail'},
    steps: app => app.searchTitle('dune'),
    text: 'Retry',
  },
  'episode sheet': {
    async steps(app) {
      await app.openEpisode('breaking bad s2e3');
      await app.pressButton('Back');
      await app.getItems('title-match').first().click();
    },
    text: 'Continue at S02E03',
  },
  results: {
    scenario: {general2: 'fail'},
    steps: app => app.openEpisode('Breaking.Bad.S02E05.720p.WEB-DL-NTb.mkv'),
    text: 'Matches your video',
  },
  'results loading': {
    scenario: {sourceDelayMs: 7000},
    steps: openMatrix,
    text: 'Searching sources…',
  },
  'results error': {
    scenario: {general1: 'fail', general2: 'fail'},
    steps: openMatrix,
    text: 'Couldn’t reach any source',
  },
  'results empty': {
    scenario: {seasons: 'unknown'},
    steps: app => app.openEpisode('breaking bad s1e8'),
    text: 'Try S2E1',
  },
  'results missing language': {
    steps: selectOnlySwedish,
    text: 'Translate from English',
  },
  'results to translate': {
    async steps(app) {
      await selectOnlySwedish(app);
      await app.pressButton('Translate from English');
    },
    text: 'Pick a file',
  },
  'language sheet': {
    async steps(app) {
      await openMatrix(app);
      await app.pressButton('Choose languages');
    },
    text: 'In these results',
  },
  'detail before download': {
    async steps(app) {
      await openMatrix(app);
      await app.openResult('TERMiNAL');
      await app.pressButton('Download');
    },
    text: '5 MB limit',
  },
  'archive sheet': {
    async steps(app) {
      await openMatrix(app);
      await app.openResult('DIMENSION');
      await app.pressButton('Download');
    },
    text: 'Choose a file',
  },
  'detail preview': {steps: downloadMatrixRelease, text: 'Preview'},
  'translate without target': {
    async steps(app) {
      await downloadMatrixRelease(app);
      await app.pressButton('Translate');
    },
    text: 'Choose the language',
  },
  'translate through English': {
    async steps(app) {
      await openMatrix(app);
      await app.longPressItem(app.getChip('French'));
      await app.downloadResult('LOST');
      await app.openTranslate('Portuguese (Brazil)');
    },
    text: 'through English',
  },
  'translate metered': {
    scenario: {network: 'metered'},
    steps: downloadHebrewModel,
    text: 'metered network',
  },
  'translate downloading': {
    scenario: {modelStepMs: 1000},
    steps: downloadHebrewModel,
    text: /Downloading [1-9]/,
  },
  'translate download failed': {
    scenario: {modelDownload: 'interrupt'},
    steps: downloadHebrewModel,
    text: 'Retry',
  },
  'translate running': {steps: startLongTranslation, text: /about .+ left/},
  'translated preview': {
    async steps(app) {
      await downloadMatrixRelease(app);
      await app.startTranslation('French');
    },
    text: 'Machine translation',
  },
  'incomplete translation': {
    async steps(app) {
      await app.page.route(/standIns\/translator\.ts/, route =>
        route.fulfill({
          contentType: 'text/javascript',
          body: EMPTY_TRANSLATOR_MODULE,
        }),
      );
      await app.page.reload();
      await downloadMatrixRelease(app);
      await app.startTranslation('French');
    },
    text: 'Some original text remains in 8 cues',
  },
  'right-to-left preview': {
    async steps(app) {
      await openMatrix(app);
      await app.longPressItem(app.getChip('Hebrew'));
      await app.downloadResult('DiAMOND');
    },
    text: 'Preview',
  },
  'library empty': {
    steps: app => app.openTab('Library'),
    text: 'No downloaded subtitles yet.',
  },
  'library with jobs': {
    async steps(app) {
      await startLongTranslation(app);
      await app.pressButton('Back');
      await app.startTranslation('French');
      await app.openTab('Library');
    },
    text: 'Queued',
  },
  'delete dialog': {
    async steps(app) {
      await downloadMatrixRelease(app);
      await app.startTranslation('French');
      await app.getText('Machine translation').waitFor();
      await app.openTab('Library');
      await app.swipeItemLeft(app.getButton(/English/));
    },
    text: 'Delete all',
  },
  'history empty': {
    steps: app => app.openTab('History'),
    text: 'No searches yet.',
  },
  history: {
    async steps(app) {
      await app.openEpisode('breaking bad s2e5');
      await app.openTab('Search');
      await app.searchTitle('dune');
      await app.openTab('History');
    },
    text: 'Today',
  },
  settings: {
    async steps(app) {
      await downloadHebrewModel(app);
      await app.openTab('Settings');
    },
    text: 'Ready',
  },
};

async function downloadHebrewModel(app) {
  await downloadMatrixRelease(app);
  await app.openTranslate('Hebrew');
  await app.pressButton('Download model');
}

export async function openScreenState(app, {scenario = {}, steps, text}) {
  await app.setScenario(scenario);
  await steps?.(app);
  await app.getText(text).first().waitFor();
}
