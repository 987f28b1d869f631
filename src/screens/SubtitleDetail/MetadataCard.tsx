import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {commonStyles} from '../../styles/commonStyles';

interface MetadataCardProps {
  release: string;
  /** Values by label. Entries without a value are left out. */
  fields: Record<string, string | false | undefined>;
}

export function MetadataCard({release, fields}: MetadataCardProps) {
  return (
    <View style={[commonStyles.card, commonStyles.stack]}>
      <AppText selectable variant="label">
        {release}
      </AppText>
      {Object.entries(fields)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View
            key={label}
            accessible
            style={[commonStyles.wrapRow, styles.field]}>
            <AppText tone="secondary">{label}</AppText>
            <AppText>{value}</AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({field: {justifyContent: 'space-between'}});
