import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/automation/findChromium';

/** Project name, npm script and port of each development server under test. */
const SERVERS = [
  {name: 'standIns', script: 'dev', port: 5273},
  {name: 'live', script: 'dev:live', port: 5280},
];

export default defineConfig({
  fullyParallel: true,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    launchOptions: {executablePath: findChromium()},
  },
  projects: SERVERS.map(({name, port}) => ({
    name,
    testDir: `test/browser/${name}`,
    use: {baseURL: `http://127.0.0.1:${port}`},
  })),
  webServer: SERVERS.map(({script, port}) => ({
    command: `npm run --silent ${script} -- --port ${port} --strictPort --bypass-lock`,
    url: `http://127.0.0.1:${port}`,
    env: {BROWSER: 'none'},
  })),
});
