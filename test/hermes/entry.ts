// Runs on Hermes, and prints the outcome of each scenario as one JSON object.
import './polyfills';
import {SCENARIOS} from './scenarios';

async function runScenarios() {
  const outcomes = {};
  for (const {name, getActual} of SCENARIOS) {
    try {
      outcomes[name] = {actual: await getActual()};
    } catch (error) {
      outcomes[name] = {error: error.stack};
    }
  }
  print(JSON.stringify(outcomes));
}

runScenarios();
