import {parseArgs} from 'node:util';
import {UNKNOWN_LANGUAGE} from '../../src/languages/languages';
import {parseLanguage} from '../../src/languages/parseLanguage';
import {AppError} from '../../src/services/errors';
import {serializeSubtitle} from '../../src/subtitles/document';
import {buildPreview, getPreviewText} from '../../src/subtitles/preview';
import {translateDocument} from '../../src/translation/translateDocument';
import type {LanguageTag} from '../../src/types/language';
import {createTranslatorStandIn} from '../standIns/translator';
import {readSubtitleFile} from './readSubtitleFile';

const USAGE = `Usage:
  npm run -s subtitle -- read FILE [--lang LANGUAGE] [--entry PATH]
  npm run -s subtitle -- translate FILE --from LANGUAGE --to LANGUAGE [--models ADDRESS] [--entry PATH]`;

const OPTIONS = {
  lang: {type: 'string'},
  from: {type: 'string'},
  to: {type: 'string'},
  models: {type: 'string'},
  entry: {type: 'string'},
} as const;

type Options = Partial<Record<keyof typeof OPTIONS, string>>;

class UsageError extends AppError<'usage'> {
  constructor(message: string) {
    super('usage', message, `${message}\n${USAGE}`);
  }
}

function parseArguments(args: string[]) {
  try {
    return parseArgs({args, options: OPTIONS, allowPositionals: true});
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}

function requireLanguage(options: Options, name: 'from' | 'to'): LanguageTag {
  const value = options[name] ?? '';
  const language = parseLanguage(value);
  if (language === UNKNOWN_LANGUAGE) {
    throw new UsageError(
      `--${name} must name a language; received "${value}".`,
    );
  }
  return language.tag;
}

async function openTranslator(
  sourceLang: LanguageTag,
  targetLang: LanguageTag,
  modelsAddress: string | undefined,
) {
  if (modelsAddress === undefined) {
    const translator = createTranslatorStandIn({getDelayMs: () => 0});
    return {translator, steps: [{sourceLang, targetLang}]};
  }
  // ONNX Runtime is slow to load, and only this path needs it.
  const {openNodeTranslator} = await import('../node/openNodeTranslator');
  return openNodeTranslator({modelsAddress, sourceLang, targetLang});
}

async function runRead(path: string, options: Options): Promise<string> {
  const language = parseLanguage(options.lang ?? '').tag;
  const document = await readSubtitleFile(path, language, options.entry);
  const cues = buildPreview(document, language).map(cue => ({
    startMs: cue.startMs,
    endMs: cue.endMs,
    text: getPreviewText(cue),
  }));
  return `${JSON.stringify({format: document.format, cues})}\n`;
}

async function runTranslate(path: string, options: Options): Promise<string> {
  const sourceLang = requireLanguage(options, 'from');
  const targetLang = requireLanguage(options, 'to');
  if (sourceLang === targetLang) {
    throw new UsageError(
      `--from and --to must differ; both are "${sourceLang}".`,
    );
  }
  const document = await readSubtitleFile(path, sourceLang, options.entry);
  const {translator, steps} = await openTranslator(
    sourceLang,
    targetLang,
    options.models,
  );
  try {
    return serializeSubtitle(
      await translateDocument(document, {translator, steps}),
    );
  } finally {
    await translator.releaseModel();
  }
}

const COMMANDS = new Map([
  ['read', runRead],
  ['translate', runTranslate],
]);

async function main(args: string[]): Promise<void> {
  const {positionals, values} = parseArguments(args);
  const [commandName = '', path] = positionals;
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand || path === undefined || positionals.length > 2) {
    throw new UsageError('Expected a command and one FILE.');
  }
  process.stdout.write(await runCommand(path, values));
}

main(process.argv.slice(2)).catch(error => {
  console.error(error instanceof AppError ? error.userMessage : error);
  process.exitCode = error instanceof UsageError ? 2 : 1;
});
