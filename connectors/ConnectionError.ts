import {AppError} from '../src/services/errors';

const USER_MESSAGES = {
  invalid_address: 'That doesn’t look like a web address. Check it for typos.',
  insecure_address: 'The address must start with https://.',
  unsupported_query: 'Remove the “?” and everything after it from the address.',
  unreachable:
    'Couldn’t reach that address. Check it, and check your connection.',
  access_denied: 'That server refused access. Check the key in the address.',
  invalid_manifest: 'There’s no add-on at that address.',
  configuration_required:
    'Set up this add-on on its own web page first, then paste the address it gives you.',
  title_search_unsupported: 'This add-on can’t search for movies or shows.',
  subtitles_unsupported: 'This add-on doesn’t offer subtitles.',
};

type ConnectionErrorCode = keyof typeof USER_MESSAGES;

/** An address that cannot be saved as a connection. `message` must not contain the address. */
export class ConnectionError extends AppError<ConnectionErrorCode> {
  constructor(code: ConnectionErrorCode, message: string) {
    super(code, message, USER_MESSAGES[code]);
  }
}
