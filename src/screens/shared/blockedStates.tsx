import {useNavigation} from '@react-navigation/native';
import {EmptyState} from '../../components/EmptyState';
import {CloudCrossIcon, LinkIcon, SettingsIcon} from '../../components/icons';
import {useSettings} from '../../hooks/useSettings';
import type {StackNavigation} from '../../types/navigation';

export function SetupState(props: {title: string; hint: string}) {
  const navigation = useNavigation<StackNavigation>();
  return (
    <EmptyState
      {...props}
      icon={LinkIcon}
      action={{
        label: 'Set up connections',
        onPress: () => navigation.navigate('Connections'),
      }}
    />
  );
}

/** Explains why no search can run: every source is off, or an address is missing. */
export function SearchBlockedState() {
  const navigation = useNavigation<StackNavigation>();
  const {enabledSources} = useSettings().settings;

  return enabledSources.length === 0 ? (
    <EmptyState
      icon={SettingsIcon}
      title="Enable at least one source"
      hint="Every subtitle source is turned off."
      action={{
        label: 'Open Settings',
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  ) : (
    <SetupState
      title="Connect your sources"
      hint="Cuelight only talks to services that you choose. Add a title search and at least one subtitle source to begin."
    />
  );
}

export function OfflineState() {
  return (
    <EmptyState
      icon={CloudCrossIcon}
      title="Waiting for a connection"
      hint="This will load when you’re back online. Your Library works offline."
    />
  );
}
