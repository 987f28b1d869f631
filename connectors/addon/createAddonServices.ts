import type {ConnectionId, GetAddress} from '../../src/services/Connections';
import {ServiceError} from '../../src/services/errors';
import type {Services} from '../../src/services/Services';
import type {SourceId} from '../../src/types/subtitle';
import {createAddonSubtitleSource} from './subtitleSource';
import {createTitleIdResolver} from './titleIdResolver';
import {createAddonTitleSearch} from './titleSearch';

/** Creates the add-on clients. Each reads its address at call time, so a saved change applies at once. */
export function createAddonServices(
  getAddress: GetAddress,
): Pick<Services, 'titleSearch' | 'subtitleSources'> {
  function requireAddress(connectionId: ConnectionId): string {
    const address = getAddress(connectionId);
    if (!address) {
      throw new ServiceError(
        'not_connected',
        `Connection "${connectionId}" has no address.`,
      );
    }
    return address;
  }

  const resolveTitleId = createTitleIdResolver(() => requireAddress('titles'));
  const createSource = (sourceId: SourceId) =>
    createAddonSubtitleSource({
      sourceId,
      requireAddress: () => requireAddress(sourceId),
      resolveTitleId,
    });

  return {
    titleSearch: createAddonTitleSearch(() => requireAddress('titles')),
    subtitleSources: {
      general1: createSource('general1'),
      general2: createSource('general2'),
      hebrew: createSource('hebrew'),
    },
  };
}
