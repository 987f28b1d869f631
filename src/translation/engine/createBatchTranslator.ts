import type {Translator} from '../../services/Translator';
import type {LanguageTag} from '../../types/language';
import type {SentenceRequest} from './MarianModel';
import type {ModelCache} from './ModelCache';
import {getModelLang, getOpusMtModel} from './modelCatalog';

interface PendingCall {
  text: string;
  resolve(translation: string): void;
  reject(error: unknown): void;
}

/** Calls can share a batch only when these values are equal. */
interface GroupKey {
  lang: string;
  targetLang: LanguageTag;
  signal?: AbortSignal;
}

interface CallGroup extends GroupKey {
  calls: PendingCall[];
}

/** Returns one request for each distinct text. */
function mergeRepeatedCalls(calls: readonly PendingCall[]): SentenceRequest[] {
  const callsByText = new Map<string, PendingCall[]>();
  for (const call of calls) {
    const sameTextCalls = callsByText.get(call.text) ?? [];
    sameTextCalls.push(call);
    callsByText.set(call.text, sameTextCalls);
  }
  return Array.from(callsByText, ([text, sameTextCalls]) => ({
    text,
    onTranslated(translation) {
      const output = translation.isTruncated ? '' : translation.text;
      sameTextCalls.forEach(call => call.resolve(output));
    },
  }));
}

/**
 * Returns a Translator that batches the calls of one tick. It ignores
 * `context`, because OPUS-MT models are trained on single sentences.
 */
export function createBatchTranslator(modelCache: ModelCache): Translator {
  const pendingGroups: CallGroup[] = [];

  async function translateGroup({lang, targetLang, signal, calls}: CallGroup) {
    const requests = mergeRepeatedCalls(calls);
    try {
      await modelCache.runWithModel(
        lang,
        model => model.translateSentences(requests, targetLang, signal),
        signal,
      );
    } catch (error) {
      calls.forEach(call => call.reject(error));
    }
  }

  function flushGroups(): void {
    pendingGroups.splice(0).forEach(translateGroup);
  }

  function enqueueCall(call: PendingCall, key: GroupKey): void {
    const group = pendingGroups.find(
      ({lang, targetLang, signal}) =>
        lang === key.lang &&
        targetLang === key.targetLang &&
        signal === key.signal,
    );
    if (group) {
      group.calls.push(call);
    } else {
      pendingGroups.push({...key, calls: [call]});
      Promise.resolve().then(flushGroups);
    }
  }

  return {
    translate: (text, _context, sourceLang, targetLang, signal) =>
      new Promise((resolve, reject) => {
        const {lang} = getOpusMtModel(getModelLang(sourceLang, targetLang));
        enqueueCall({text, resolve, reject}, {lang, targetLang, signal});
      }),
    releaseModel: () => modelCache.releaseModel(),
  };
}
