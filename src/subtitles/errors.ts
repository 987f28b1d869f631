import {AppError} from '../services/errors';

const USER_MESSAGES = {
  no_cues: 'This file has no subtitle lines in it. Try another one.',
  web_page: 'The source sent a web page instead of subtitles. Try another one.',
  corrupt_archive:
    'This zip archive is damaged or locked with a password. Try another one.',
  empty_archive:
    'This zip archive has no SRT, VTT, ASS or SSA file in it. Try another one.',
  missing_entry: 'That file is no longer in the archive. Download it again.',
};

export type SubtitleErrorCode = keyof typeof USER_MESSAGES;

/** Content that holds no readable subtitle. */
export class SubtitleError extends AppError<SubtitleErrorCode> {
  constructor(code: SubtitleErrorCode, message: string) {
    super(code, message, USER_MESSAGES[code]);
  }
}

/** A recognised subtitle or archive format that the app does not read. */
export class UnsupportedFormatError extends AppError<'unsupported_format'> {
  constructor(formatName: string) {
    super(
      'unsupported_format',
      `Content has the signature of unsupported format "${formatName}".`,
      `This is a ${formatName} file, which Cuelight can’t open. Try another one.`,
    );
  }
}
