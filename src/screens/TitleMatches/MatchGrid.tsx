import chunk from 'lodash/chunk';
import countBy from 'lodash/countBy';
import partition from 'lodash/partition';
import {View} from 'react-native';
import {ContentList} from '../../components/ContentList';
import {SectionHeader} from '../../components/SectionHeader';
import type {RankedTitle} from '../../search/rankTitles';
import {normalizeText} from '../../text/normalizeText';
import type {TitleRef} from '../../types/title';
import {MatchCard} from './MatchCard';
import {gridStyles, useGridLayout} from './useGridLayout';

interface MatchGridProps {
  matches: readonly RankedTitle[];
  width: number;
  onPick(title: TitleRef): void;
}

/** A section heading or one row of cards. */
type GridItem = string | RankedTitle[];

function listGridItems(
  matches: readonly RankedTitle[],
  columnCount: number,
): GridItem[] {
  const [exact, other] = partition(matches, match => match.isExact);
  const listSection = (heading: string, section: RankedTitle[]) =>
    section.length > 0 ? [heading, ...chunk(section, columnCount)] : [];
  return [
    ...listSection('Exact matches', exact),
    ...listSection(
      exact.length > 0 ? 'More matches' : 'Closest matches',
      other,
    ),
  ];
}

function getItemKey(item: string | readonly RankedTitle[]): string {
  return typeof item === 'string'
    ? item
    : item.map(({title}) => title.id).join();
}

export function MatchGrid({matches, width, onPick}: MatchGridProps) {
  const {columnCount, cardWidth} = useGridLayout(width);
  const nameCounts = countBy(matches, ({title}) => normalizeText(title.name));

  function renderItem({item}: {item: GridItem}) {
    return typeof item === 'string' ? (
      <SectionHeader title={item} />
    ) : (
      <View style={gridStyles.row}>
        {item.map(({title}) => (
          <MatchCard
            key={title.id}
            title={title}
            width={cardWidth}
            hasDuplicateName={nameCounts[normalizeText(title.name)] !== 1}
            onPress={() => onPick(title)}
          />
        ))}
      </View>
    );
  }

  return (
    <ContentList
      data={listGridItems(matches, columnCount)}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={item => typeof item}
      ItemSeparatorComponent={null}
      scrollResetKey={getItemKey(matches)}
    />
  );
}
