import {
  HistoryBoldIcon,
  HistoryIcon,
  MagnifierBoldIcon,
  MagnifierIcon,
  SettingsBoldIcon,
  SettingsIcon,
  SubtitlesBoldIcon,
  SubtitlesIcon,
} from '../components/icons';

/** `screen` is both the tab's label and the first screen of its stack. */
export const TABS = [
  {screen: 'Search', icon: MagnifierIcon, activeIcon: MagnifierBoldIcon},
  {screen: 'Library', icon: SubtitlesIcon, activeIcon: SubtitlesBoldIcon},
  {screen: 'History', icon: HistoryIcon, activeIcon: HistoryBoldIcon},
  {screen: 'Settings', icon: SettingsIcon, activeIcon: SettingsBoldIcon},
] as const;
