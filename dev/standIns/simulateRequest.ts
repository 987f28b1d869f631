import {ServiceError} from '../../src/services/errors';
import {scenarioStore} from './scenario';
import {waitForDelay} from './waitForDelay';

interface SimulatedRequest {
  delayMs: number;
  shouldFail: boolean;
  signal: AbortSignal | undefined;
}

/** Waits for `delayMs`, then rejects with ServiceError if `shouldFail` is set or the scenario is offline. */
export async function simulateRequest({
  delayMs,
  shouldFail,
  signal,
}: SimulatedRequest): Promise<void> {
  await waitForDelay(delayMs, signal);
  if (shouldFail || scenarioStore.getState().network === 'offline') {
    throw new ServiceError('unavailable', 'Simulated request failure.');
  }
}
