import {useQuery} from '@tanstack/react-query';
import {getLanguageTag} from '../languages/languages';
import {buildPreview} from '../subtitles/preview';
import type {SubtitleFile} from '../types/subtitle';
import {useCore} from './useCore';

const PREVIEW_CUE_COUNT = 50;

export function usePreview(file: SubtitleFile) {
  const {library} = useCore();
  return useQuery({
    queryKey: ['preview', file.localPath],
    async queryFn() {
      const document = await library.readDocument(file);
      return buildPreview(document, getLanguageTag(file), PREVIEW_CUE_COUNT);
    },
  });
}
