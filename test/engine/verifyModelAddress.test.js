import {expect, test} from 'vitest';
import {verifyModelAddress} from '../../connectors/models/verifyModelAddress';
import {startModelServer} from './setUpModelServices';

test('accepts and normalises an address that hosts one pair', async () => {
  const {address} = await startModelServer({
    'models.json': '{"pairs":["he-en"]}',
  });
  expect(await verifyModelAddress(` ${address}/ `)).toMatchObject({address});
});

test.each([
  ['is missing', 'index_not_found', undefined],
  ['is a web page', 'index_not_found', '<html></html>'],
  ['lists no pair', 'index_not_found', '{"pairs":[]}'],
  ['is forbidden', 'access_denied', response => response.writeHead(403).end()],
  ['has no response', 'unreachable', response => response.destroy()],
])('an index that %s rejects with %s', async (_description, code, response) => {
  const {address} = await startModelServer({'models.json': response});
  await expect(verifyModelAddress(address)).rejects.toMatchObject({code});
});
