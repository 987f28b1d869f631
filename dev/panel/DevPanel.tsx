import startCase from 'lodash/startCase';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {AppText} from '../../src/components/AppText';
import {Button} from '../../src/components/Button';
import {Sheet} from '../../src/components/Sheet';
import {Touchable} from '../../src/components/Touchable';
import {commonStyles} from '../../src/styles/commonStyles';
import {colors, radii, spacing} from '../../src/styles/theme';
import {scenarioStore, type Scenario} from '../standIns/scenario';

const SOURCE_MODES = [
  'normal',
  'slow',
  'timeout',
  'fail',
  'empty',
  'quota',
] as const;

const SCENARIO_OPTIONS: {[Key in keyof Scenario]: readonly Scenario[Key][]} = {
  network: ['online', 'metered', 'offline'],
  storage: ['normal', 'low'],
  notificationPermission: ['grant', 'deny'],
  titleSearch: ['normal', 'empty', 'fail'],
  titleDelayMs: [0, 250, 3000],
  seasons: ['normal', 'slow', 'unknown'],
  general1: SOURCE_MODES,
  general2: SOURCE_MODES,
  hebrew: SOURCE_MODES,
  sourceDelayMs: [0, 300, 3000],
  resultCount: [0, 200, 2000],
  modelDownload: ['normal', 'interrupt'],
  modelStepMs: [0, 150, 1000],
  translationDelayMs: [0, 30, 500],
};

export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  const {top} = useSafeAreaInsets();

  if (!isOpen) {
    return (
      <Touchable
        label="Dev panel"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, {top}]}>
        <AppText variant="badge" tone="secondary" allowFontScaling={false}>
          DEV
        </AppText>
      </Touchable>
    );
  }
  return (
    <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
      <ScrollView contentContainerStyle={commonStyles.stack}>
        {(Object.keys(SCENARIO_OPTIONS) as (keyof Scenario)[]).map(name => (
          <ScenarioField key={name} name={name} />
        ))}
      </ScrollView>
      <Button
        label="Reset"
        onPress={() => scenarioStore.setState(scenarioStore.getInitialState())}
      />
    </Sheet>
  );
}

function ScenarioField({name}: {name: keyof Scenario}) {
  const currentValue = useStore(scenarioStore, scenario => scenario[name]);
  const label = startCase(name);
  return (
    <>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={commonStyles.wrapRow}>
        {SCENARIO_OPTIONS[name].map(value => (
          <Touchable
            key={value}
            role="radio"
            label={String(value)}
            aria-checked={value === currentValue}
            onPress={() => scenarioStore.setState({[name]: value})}
            style={[
              commonStyles.pill,
              styles.option,
              value === currentValue && commonStyles.selected,
            ]}>
            <AppText>{value}</AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    borderBottomLeftRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.overlay,
  },
  option: {justifyContent: 'center', paddingHorizontal: spacing.md},
});
