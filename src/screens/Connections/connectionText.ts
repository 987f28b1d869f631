import type {ConnectionId} from '../../services/Connections';
import {SOURCE_NAMES} from '../../text/format';

export const CONNECTION_NAMES: Record<ConnectionId, string> = {
  titles: 'Title search',
  ...SOURCE_NAMES,
  models: 'Translation models',
};

const SOURCE_HINT =
  'Paste the address of a Stremio-compatible subtitle add-on. It usually ends in /manifest.json.';

export const CONNECTION_HINTS: Record<ConnectionId, string> = {
  titles:
    'Paste the address of a Stremio-compatible add-on that searches movies and shows. It usually ends in /manifest.json.',
  general1: SOURCE_HINT,
  general2: SOURCE_HINT,
  hebrew: `${SOURCE_HINT} This source is used only while it’s turned on in Settings.`,
  models:
    'Paste the address of a web folder that holds OPUS-MT models exported for Cuelight.',
};
