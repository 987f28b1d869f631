import {AppError} from '../../services/errors';

const USER_MESSAGES = {
  unsupported_pair: 'There’s no model for these two languages.',
  index_not_found:
    'There are no translation models at that address. Use the folder that holds models.json.',
  model_not_hosted: 'Your model address doesn’t have this language pair.',
  download_refused: 'The model server refused the download. Try again later.',
  download_interrupted:
    'The download was interrupted. Check your connection and try again.',
  unexpected_content:
    'The server sent something other than the model. Check the address under Settings → Connections.',
  model_not_downloaded:
    'This model’s files are missing. Delete it in Settings and download it again.',
  load_failed:
    'This model couldn’t be opened. Its files may be damaged, or memory may be low.',
  inference_failed: 'The model stopped while translating. Please try again.',
  verification_failed:
    'This model downloaded but doesn’t translate. The copy on the server may be broken.',
};

export type ModelErrorCode = keyof typeof USER_MESSAGES;

/** A model that cannot be downloaded or run. `message` must not contain an address. */
export class ModelError extends AppError<ModelErrorCode> {
  constructor(code: ModelErrorCode, message: string) {
    super(code, message, USER_MESSAGES[code]);
  }
}
