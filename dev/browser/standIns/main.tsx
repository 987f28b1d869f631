import {DevApp} from '../../panel/DevApp';
import {scenarioStore} from '../../standIns/scenario';
import {browserDevice} from '../device';
import {mountApp} from '../mountApp';

// Lets the browser console, tests and benchmarks change the scenario.
Object.assign(window, {scenarioStore});

mountApp(<DevApp device={browserDevice} />);
