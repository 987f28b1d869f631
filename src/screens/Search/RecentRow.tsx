import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import {IconButton} from '../../components/IconButton';
import {AltArrowRightIcon, TrashBinTrashIcon} from '../../components/icons';
import {Poster} from '../../components/Poster';
import {TextPair} from '../../components/TextPair';
import {TouchableCard} from '../../components/Touchable';
import {useNetwork} from '../../hooks/useNetwork';
import {getEpisodeRef} from '../../search/episodes';
import {commonStyles} from '../../styles/commonStyles';
import {colors, sizes} from '../../styles/theme';
import {formatEpisode, joinDetails, KIND_NAMES} from '../../text/format';
import type {StackNavigation} from '../../types/navigation';
import type {EpisodeRef, RecentTitle} from '../../types/title';
import {NextEpisodeButton} from './NextEpisodeButton';

/** Below this width for the poster and name, the button moves to its own line. */
const MIN_SUMMARY_WIDTH = 160;

interface RecentRowProps {
  recent: RecentTitle;
  isEditing: boolean;
  onRemove(): void;
}

export function RecentRow({recent, isEditing, onRemove}: RecentRowProps) {
  const navigation = useNavigation<StackNavigation>();
  const {isOnline} = useNetwork();
  const {fontScale} = useWindowDimensions();
  const longPress = useLongPressGesture({runOnJS: true, onActivate: onRemove});
  const {title} = recent;
  const savedEpisode = getEpisodeRef(recent);
  const detail = joinDetails(
    title.year,
    formatEpisode(savedEpisode) || KIND_NAMES[title.kind],
  );

  function openResults(episode?: EpisodeRef) {
    // The next episode can resolve after the viewer has opened another title.
    if (navigation.isFocused()) {
      navigation.navigate('Results', {title, episode});
    }
  }

  return (
    <View style={[commonStyles.mediaCard, commonStyles.wrapRow, styles.card]}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <TouchableCard
          secondaryAction={{label: 'Remove', onActivate: onRemove}}
          onPress={() => openResults(savedEpisode)}
          style={[
            commonStyles.mediaRow,
            styles.summary,
            {flexBasis: MIN_SUMMARY_WIDTH * fontScale},
          ]}>
          <Poster title={title} />
          <TextPair title={title.name} detail={detail} />
          {!savedEpisode && !isEditing && (
            <AltArrowRightIcon size={sizes.icon} color={colors.secondary} />
          )}
        </TouchableCard>
      </GestureDetector>
      {isEditing && (
        <IconButton
          label={`Remove ${title.name}`}
          icon={TrashBinTrashIcon}
          tone="error"
          onPress={onRemove}
        />
      )}
      {savedEpisode && !isEditing && (
        <NextEpisodeButton
          title={title}
          currentEpisode={savedEpisode}
          disabled={!isOnline}
          onResolve={openResults}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {justifyContent: 'flex-end'},
  summary: {flexGrow: 1, flexShrink: 1},
});
