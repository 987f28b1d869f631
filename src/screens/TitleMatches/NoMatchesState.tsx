import {EmptyState} from '../../components/EmptyState';
import {MagnifierIcon} from '../../components/icons';
import {formatCount} from '../../text/format';
import type {TitleKindFilter} from '../../types/title';

interface NoMatchesStateProps {
  kind: TitleKindFilter;
  /** Count of the matches that `kind` hides. */
  otherKindCount: number;
  onChangeKind(kind: TitleKindFilter): void;
}

export function NoMatchesState({
  kind,
  otherKindCount,
  onChangeKind,
}: NoMatchesStateProps) {
  if (otherKindCount === 0) {
    return (
      <EmptyState
        icon={MagnifierIcon}
        title="No titles found"
        hint="Check the spelling, try the original title, or paste an IMDb link."
      />
    );
  }

  const isMovie = kind === 'movie';
  const subject = formatCount(otherKindCount, isMovie ? 'TV show' : 'movie');
  return (
    <EmptyState
      icon={MagnifierIcon}
      title="No titles found"
      hint={`Only ${isMovie ? 'movies' : 'TV shows'} are being shown.`}
      action={{
        label: `${subject} ${otherKindCount === 1 ? 'matches' : 'match'}`,
        onPress: () => onChangeKind(isMovie ? 'show' : 'movie'),
      }}
    />
  );
}
