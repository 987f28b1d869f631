import {onTestFinished} from 'vitest';
import {createAddonServices} from '../../connectors/addon/createAddonServices';
import {startAddonServer} from '../support/addonServer';

/** Starts an add-on server for the current test and returns it with its clients. */
export async function connectAddon(serverOptions) {
  const {address, requests, close} = await startAddonServer(serverOptions);
  onTestFinished(close);
  const {titleSearch, subtitleSources} = createAddonServices(() => address);
  return {address, requests, titleSearch, source: subtitleSources.general1};
}

export const respondWithStatus = statusCode => (_request, response) =>
  response.writeHead(statusCode).end();

export const respondWithText = text => (_request, response) =>
  response.end(text);

export const respondWithJson = body => respondWithText(JSON.stringify(body));
