import {chromium} from '@playwright/test';
import {build, preview} from 'vite';
import {AppDriver} from './AppDriver';
import {findChromium} from './findChromium';

interface BrowserBuildOptions {
  mode: 'standIns' | 'live';
  chromiumArgs?: string[];
}

/** Makes a production browser build, opens it in Chromium and passes it to `operateApp`. */
export async function runBrowserBuild(
  {mode, chromiumArgs}: BrowserBuildOptions,
  operateApp: (app: AppDriver) => Promise<void>,
): Promise<void> {
  const config = {
    configFile: 'dev/browser/vite.config.mts',
    mode,
    logLevel: 'error',
  } as const;
  await build(config);
  const server = await preview(config);
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: chromiumArgs,
  });
  try {
    const page = await browser.newPage({
      baseURL: server.resolvedUrls?.local[0],
      viewport: {width: 390, height: 844},
      locale: 'en-US',
    });
    const app = new AppDriver(page);
    await app.openApp();
    await operateApp(app);
  } finally {
    await browser.close();
    await server.close();
  }
}
