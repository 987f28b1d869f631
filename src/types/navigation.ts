import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {LanguageTag} from './language';
import type {SubtitleResult} from './subtitle';
import type {EpisodeRef, TitleKindFilter, TitleRef} from './title';

/** The screens of a tab's stack. Every tab can reach every screen. */
export type StackParamList = {
  Search: undefined;
  TitleMatches: {text: string; kind: TitleKindFilter};
  Results: {title: TitleRef; episode?: EpisodeRef; releaseGroup?: string};
  /** With `targetLang`, a finished download continues to Translate. */
  ResultDetail: {
    title: TitleRef;
    result: SubtitleResult;
    targetLang?: LanguageTag;
  };
  FileDetail: {fileId: string};
  Translate: {fileId: string; targetLang?: LanguageTag};
  Library: undefined;
  History: undefined;
  Settings: undefined;
  Connections: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type StackNavigation = NativeStackNavigationProp<StackParamList>;
