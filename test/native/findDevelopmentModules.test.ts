import {normalize, resolve} from 'node:path';
import {expect, test} from 'vitest';
import {findDevelopmentModules} from '../../dev/release/findDevelopmentModules';

test.each(['dev/standIns/translator.ts', 'test/a.ts', 'bench/run.ts'])(
  'reports %s',
  path => {
    expect(findDevelopmentModules([resolve(path)])).toEqual([normalize(path)]);
  },
);

test.each(['native/device.ts', 'device.ts', 'node_modules/library/dev/a.js'])(
  'accepts %s',
  path => {
    expect(findDevelopmentModules([resolve(path)])).toEqual([]);
  },
);
