import {scenarioStore} from '../../dev/standIns/scenario';

/** Restores the initial scenario, without its delays. */
export function resetScenario() {
  scenarioStore.setState({
    ...scenarioStore.getInitialState(),
    titleDelayMs: 0,
    sourceDelayMs: 0,
    modelStepMs: 0,
  });
}
