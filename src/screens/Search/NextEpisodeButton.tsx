import {ActivityIndicator, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {SkipNextBoldIcon} from '../../components/icons';
import {Touchable} from '../../components/Touchable';
import {useFindNextEpisode} from '../../hooks/useSeasons';
import {commonStyles} from '../../styles/commonStyles';
import {colors, sizes} from '../../styles/theme';
import type {EpisodeRef, TitleRef} from '../../types/title';

interface NextEpisodeButtonProps {
  title: TitleRef;
  currentEpisode: EpisodeRef;
  disabled: boolean;
  onResolve(nextEpisode: EpisodeRef): void;
}

export function NextEpisodeButton({
  title,
  currentEpisode,
  disabled,
  onResolve,
}: NextEpisodeButtonProps) {
  const {mutate, isPending} = useFindNextEpisode(title.id);
  return (
    <Touchable
      label={`Next episode of ${title.name}`}
      aria-busy={isPending}
      disabled={disabled}
      onPress={() => mutate(currentEpisode, {onSuccess: onResolve})}
      style={[commonStyles.pill, commonStyles.row, styles.button]}>
      {isPending ? (
        <ActivityIndicator
          aria-hidden
          color={colors.text}
          style={styles.spinner}
        />
      ) : (
        <SkipNextBoldIcon size={sizes.smallIcon} color={colors.text} />
      )}
      <AppText variant="control">Next episode</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {paddingHorizontal: 12},
  spinner: {width: sizes.smallIcon},
});
