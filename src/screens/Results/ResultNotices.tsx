import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TranslationIcon} from '../../components/icons';
import {Notice} from '../../components/Notice';
import {getLanguageName} from '../../languages/languages';
import {commonStyles} from '../../styles/commonStyles';
import {spacing} from '../../styles/theme';
import {formatInteger, joinDetails, SOURCE_NAMES} from '../../text/format';
import type {ResultsState} from './ResultsState';

export function ResultNotices({filter, search, filtered}: ResultsState) {
  const {translation} = filter;
  const failedSources = search.hasFailed ? [] : search.failedSources;
  if (!translation && failedSources.length + filtered.hiddenCount === 0) {
    return null;
  }

  return (
    <View style={[commonStyles.stack, styles.container]}>
      {failedSources.map(({sourceId, isRetrying}) => (
        <Notice
          key={sourceId}
          tone="warning"
          message={joinDetails(SOURCE_NAMES[sourceId], 'Source unavailable')}
          action={{
            label: 'Retry',
            disabled: isRetrying,
            onPress: () => search.retrySource(sourceId),
          }}
        />
      ))}
      {translation && (
        <Notice
          tone="info"
          icon={TranslationIcon}
          message={`Pick a file to translate into ${getLanguageName(translation.targetLang)}.`}
          action={{
            label: 'Cancel',
            onPress: () => filter.setTranslation(undefined),
          }}
        />
      )}
      {filtered.hiddenCount > 0 && (
        <AppText variant="caption" tone="secondary">
          {formatInteger(filtered.hiddenCount)} hidden by the hearing-impaired
          filter
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({container: {paddingBottom: spacing.sm}});
