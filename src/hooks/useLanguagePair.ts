import {useMemo, useState} from 'react';
import {getLanguageTag, LANGUAGES} from '../languages/languages';
import type {LanguageTag} from '../types/language';
import type {SubtitleFile} from '../types/subtitle';
import {useCore} from './useCore';
import {useSettings} from './useSettings';

/**
 * Holds the source and target language of Translate. The target is the first
 * translatable one of: the viewer's choice, `initialTarget`, the target of the
 * file's unfinished job, the default languages and the most recent target.
 */
export function useLanguagePair(
  file: SubtitleFile,
  initialTarget: LanguageTag | undefined,
) {
  const {services, stores} = useCore();
  const {modelCatalog} = services;
  const {defaultLanguages} = useSettings().settings;
  const [earlierJobs] = useState(() => stores.jobs.listRecords());
  const unfinishedJob = earlierJobs.find(
    job => job.fileId === file.id && job.status !== 'done',
  );
  const [sourceLang, setSourceLang] = useState(
    unfinishedJob?.sourceLang ?? getLanguageTag(file),
  );
  const [chosenTarget, setTargetLang] = useState(
    initialTarget ?? unfinishedJob?.targetLang,
  );

  const targetTags = useMemo(
    () =>
      LANGUAGES.map(({tag}) => tag).filter(tag =>
        modelCatalog.findRoute(sourceLang, tag),
      ),
    [modelCatalog, sourceLang],
  );
  // Every route from another language starts with a model into English.
  const sourceTags = useMemo(
    () =>
      LANGUAGES.map(({tag}) => tag).filter(
        tag => tag === 'en' || modelCatalog.findRoute(tag, 'en'),
      ),
    [modelCatalog],
  );
  const targetLang = [
    chosenTarget,
    ...defaultLanguages,
    earlierJobs[0]?.targetLang,
  ].find(tag => tag !== undefined && targetTags.includes(tag));

  return {
    sourceLang,
    sourceTags,
    setSourceLang,
    targetLang,
    targetTags,
    setTargetLang,
  };
}
