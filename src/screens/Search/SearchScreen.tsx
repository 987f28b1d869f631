import {useState} from 'react';
import {Image, Keyboard, StyleSheet} from 'react-native';
import logo from '../../assets/logo.png';
import {ScrollContent} from '../../components/ScrollContent';
import {TextField} from '../../components/TextField';
import {useActiveSourceIds, useConnections} from '../../hooks/useConnections';
import {useNetwork} from '../../hooks/useNetwork';
import {
  parseTitleQuery,
  validateTitleQuery,
  type TitleQueryError,
} from '../../search/parseTitleQuery';
import type {ScreenProps} from '../../types/navigation';
import type {TitleKindFilter} from '../../types/title';
import {SearchBlockedState} from '../shared/blockedStates';
import {KindToggle} from '../shared/KindToggle';
import {QueryHint, TITLE_FIELD_LABEL} from '../shared/QueryHint';
import {Screen} from '../shared/Screen';
import {ScreenHeader} from '../shared/ScreenHeader';
import {RecentTitles} from './RecentTitles';

export function SearchScreen({navigation}: ScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const [kind, setKind] = useState<TitleKindFilter>('all');
  const [queryError, setQueryError] = useState<TitleQueryError>();
  const {isOnline} = useNetwork();
  const {isConnected} = useConnections();
  const isBlocked = useActiveSourceIds().length === 0 || !isConnected('titles');

  function changeText(nextText: string) {
    setText(nextText);
    setQueryError(undefined);
  }

  function submitSearch() {
    const query = parseTitleQuery(text);
    const error = validateTitleQuery(query);
    setQueryError(error);
    if (!error) {
      Keyboard.dismiss();
      navigation.navigate('TitleMatches', {text: query.text, kind});
    }
  }

  return (
    <Screen
      needsNetwork
      header={
        <ScreenHeader
          title="Cuelight"
          leading={<Image aria-hidden source={logo} style={styles.logo} />}
        />
      }>
      <ScrollContent>
        <TextField
          label={TITLE_FIELD_LABEL}
          value={text}
          editable={isOnline && !isBlocked}
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={submitSearch}
        />
        {queryError && <QueryHint error={queryError} />}
        <KindToggle value={kind} onChange={setKind} />
        {isBlocked ? <SearchBlockedState /> : <RecentTitles />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({logo: {width: 36, height: 36}});
