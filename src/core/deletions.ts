import type {SubtitleFile} from '../types/subtitle';
import type {TranslationJob} from '../types/translation';
import type {AppCore} from './openAppCore';

/** Cancels the file's jobs first, so that a translation finishing now is counted. */
export async function deleteSubtitle(
  core: AppCore,
  file: SubtitleFile,
  {includeTranslations}: {includeTranslations: boolean},
): Promise<void> {
  const {library, stores, translationQueue} = core;
  const usesFile = (job: TranslationJob) => job.fileId === file.id;
  await translationQueue.cancelJobs(usesFile);
  if (includeTranslations) {
    for (const translation of library.listTranslations(file)) {
      await deleteSubtitle(core, translation, {includeTranslations});
    }
  }
  await stores.jobs.deleteRecords(
    stores.jobs
      .listRecords()
      .filter(job => usesFile(job) || job.id === file.id)
      .map(job => job.id),
  );
  await library.deleteFile(file);
}

export function usesModel(
  {services}: AppCore,
  {sourceLang, targetLang}: TranslationJob,
  lang: string,
): boolean {
  const steps = services.modelCatalog.findRoute(sourceLang, targetLang) ?? [];
  return steps.some(step => step.model.lang === lang);
}

export async function deleteModel(core: AppCore, lang: string): Promise<void> {
  await core.translationQueue.cancelJobs(job => usesModel(core, job, lang));
  await core.modelManager.deleteModel(lang);
}
