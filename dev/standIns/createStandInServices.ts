import type {FileSystem} from '../../src/services/FileSystem';
import type {Services} from '../../src/services/Services';
import {opusMtCatalog} from '../../src/translation/engine/modelCatalog';
import {createModelStoreStandIn} from './modelStore';
import {scenarioStore} from './scenario';
import {createSubtitleSourceStandIn} from './subtitles/subtitleSource';
import {titleSearchStandIn} from './titleSearch';
import {createTranslatorStandIn} from './translator';

/** Creates services that need no network and follow `scenarioStore`. */
export function createStandInServices(fileSystem: FileSystem): Services {
  return {
    titleSearch: titleSearchStandIn,
    subtitleSources: {
      general1: createSubtitleSourceStandIn('general1'),
      general2: createSubtitleSourceStandIn('general2'),
      hebrew: createSubtitleSourceStandIn('hebrew'),
    },
    modelCatalog: opusMtCatalog,
    modelStore: createModelStoreStandIn(fileSystem, opusMtCatalog),
    translator: createTranslatorStandIn({
      getDelayMs: () => scenarioStore.getState().translationDelayMs,
    }),
  };
}
