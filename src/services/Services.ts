import type {SourceId} from '../types/subtitle';
import type {GetAddress, VerifyConnection} from './Connections';
import type {ModelCatalog, ModelStore} from './ModelStore';
import type {SubtitleSource} from './SubtitleSource';
import type {TitleSearch} from './TitleSearch';
import type {Translator} from './Translator';

export interface Services {
  titleSearch: TitleSearch;
  subtitleSources: Record<SourceId, SubtitleSource>;
  modelCatalog: ModelCatalog;
  modelStore: ModelStore;
  translator: Translator;
  /** Present only when the services need addresses from Settings → Connections. */
  verifyConnection?: VerifyConnection;
}

export type CreateServices = (getAddress: GetAddress) => Services;
