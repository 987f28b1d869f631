import {expect, test} from 'vitest';
import {calculateChrf} from '../../bench/chrf';

const REFERENCES = ['Le chat noir dort.', 'Oui.', 'Il neige ce soir.'];

test('equals the corpus score of sacreBLEU', () => {
  const hypotheses = ['Le chat dort.', 'Oui, bien sûr !', 'Il pleut'];
  expect(calculateChrf(hypotheses, REFERENCES)).toBeCloseTo(28.016021, 6);
});

test('scores empty hypotheses 0', () => {
  expect(calculateChrf(['', '', ''], REFERENCES)).toBe(0);
});

test('rejects lists of different lengths', () => {
  expect(() => calculateChrf(['Oui.'], REFERENCES)).toThrow(RangeError);
});
