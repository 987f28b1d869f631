import {afterEach, beforeEach, expect, test, vi} from 'vitest';

const getCurrentState = vi.hoisted(() => vi.fn());

vi.mock('react-native', async () => ({
  NativeEventEmitter: (await import('node:events')).EventEmitter,
  NativeModules: {RNCNetInfo: {configure: vi.fn(), getCurrentState}},
  Platform: {OS: 'ios'},
}));

async function readFirstState(nativeState) {
  getCurrentState.mockResolvedValue(nativeState);
  const {subscribeToNetwork} = await import('../../native/network');
  return new Promise(subscribeToNetwork);
}

const WIFI = {
  type: 'wifi',
  isConnected: true,
  details: {isConnectionExpensive: false},
};
const CELLULAR = {
  type: 'cellular',
  isConnected: true,
  details: {isConnectionExpensive: true},
};
const NONE = {type: 'none', isConnected: false, details: null};
const UNKNOWN = {type: 'unknown', isConnected: null, details: null};

beforeEach(() => {
  vi.resetModules();
  // NetInfo's own JavaScript runs. Only its native module is mocked.
  vi.doMock(
    '@react-native-community/netinfo',
    () => import('@react-native-community/netinfo/src/index'),
  );
  vi.stubGlobal('fetch', vi.fn().mockResolvedValue({status: 204}));
});

afterEach(() => {
  vi.unstubAllGlobals();
});

test.each([
  [WIFI, {isOnline: true, isMetered: false}],
  [CELLULAR, {isOnline: true, isMetered: true}],
  [NONE, {isOnline: false, isMetered: false}],
  [UNKNOWN, {isOnline: true, isMetered: false}],
])('maps the connection type $type', async (nativeState, expected) => {
  expect(await readFirstState(nativeState)).toEqual(expected);
});

test('sends no reachability request', async () => {
  await readFirstState(WIFI);
  expect(fetch).not.toHaveBeenCalled();
});
