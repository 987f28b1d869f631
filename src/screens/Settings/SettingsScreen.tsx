import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {BellIcon, LinkIcon} from '../../components/icons';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionHeader} from '../../components/SectionHeader';
import {SegmentedControl, type Option} from '../../components/SegmentedControl';
import {TileButton} from '../../components/Tile';
import {useConnections} from '../../hooks/useConnections';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {useSettings} from '../../hooks/useSettings';
import {CONNECTION_IDS} from '../../services/Connections';
import type {PermissionStatus} from '../../services/Device';
import {spacing} from '../../styles/theme';
import type {ScreenProps} from '../../types/navigation';
import type {HearingImpairedFilter} from '../../types/settings';
import {Screen} from '../shared/Screen';
import {ScreenHeader} from '../shared/ScreenHeader';
import {DefaultLanguagesTile} from './DefaultLanguagesTile';
import {ModelList} from './ModelList';
import {SourceSwitches} from './SourceSwitches';

const HI_FILTER_OPTIONS: Option<HearingImpairedFilter>[] = [
  {value: 'all', label: 'Show all'},
  {value: 'hide', label: 'Hide'},
  {value: 'only', label: 'Only'},
];

const PERMISSION_DESCRIPTIONS: Record<PermissionStatus, string> = {
  granted: 'Allowed. Shows translation progress.',
  denied: 'Not allowed. Translation still works.',
  undetermined: 'Not asked yet',
};

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {settings, saveSettings} = useSettings();
  const {verifyConnection, connectedCount} = useConnections();
  const {status, changePermission} = useNotificationPermission();

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        {verifyConnection && (
          <TileButton
            icon={LinkIcon}
            label="Connections"
            value={`${connectedCount} of ${CONNECTION_IDS.length} connected`}
            onPress={() => navigation.navigate('Connections')}
          />
        )}
        <DefaultLanguagesTile />
        <TileButton
          icon={BellIcon}
          label="Notifications"
          value={status ? PERMISSION_DESCRIPTIONS[status] : 'Checking…'}
          onPress={changePermission}
        />

        <SectionHeader title="Sources" />
        <SourceSwitches />

        <SectionHeader title="Hearing-impaired subtitles" />
        <SegmentedControl
          label="Hearing-impaired subtitles"
          options={HI_FILTER_OPTIONS}
          value={settings.hiFilter}
          onChange={hiFilter => saveSettings({hiFilter})}
        />

        <SectionHeader title="Language models" />
        <ModelList />

        <AppText variant="caption" tone="secondary" style={styles.credits}>
          No account and no ads. Your data stays on this device.{'\n\n'}
          Translation models: OPUS-MT, University of Helsinki. Icons: Solar by
          480 Design, CC BY 4.0. Typeface: Inter, SIL Open Font License.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  credits: {padding: spacing.md, textAlign: 'center'},
});
