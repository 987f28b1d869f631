import {AppText} from '../../components/AppText';
import {
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
  type TitleQueryError,
} from '../../search/parseTitleQuery';
import {commonStyles} from '../../styles/commonStyles';

export const TITLE_FIELD_LABEL = 'Movie or show title';

const HINTS: Record<TitleQueryError, string> = {
  too_short: `Type at least ${MIN_QUERY_LENGTH} characters. For a one-letter title, add its year.`,
  too_long: `A title can have up to ${MAX_QUERY_LENGTH} characters.`,
};

export function QueryHint({error}: {error: TitleQueryError}) {
  return (
    <AppText aria-live="polite" tone="warning" style={commonStyles.gutter}>
      {HINTS[error]}
    </AppText>
  );
}
