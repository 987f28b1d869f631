import {once} from 'node:events';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {extname, join} from 'node:path';
import {onTestFinished} from 'vitest';
import {createModelServices} from '../../connectors/models/createModelServices';
import {createNodeFileSystem} from '../../dev/node/fileSystem';
import {createFakeRuntime, createModelFiles} from './fakeModel';

/**
 * Serves `files` for every pair until the test ends. A value is a response
 * body or a function that writes the response. Tests may modify `files`.
 */
export async function startModelServer(files) {
  const requestedNames = [];
  const server = createServer((request, response) => {
    const name = request.url.replace(/^\/(opus-mt-\w\w-\w\w\/)?/, '');
    const file = files[name];
    requestedNames.push(name);
    if (typeof file === 'function') {
      file(response);
    } else {
      response.statusCode = file === undefined ? 404 : 200;
      response.end(file);
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function stopServer() {
    server.close();
    server.closeAllConnections();
  }
  onTestFinished(stopServer);
  const address = `http://127.0.0.1:${server.address().port}`;
  return {address, files, requestedNames, stopServer};
}

async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'cuelight-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  return directory;
}

/** Returns the app's model services over a fake runtime, a loopback server and a temporary directory. */
export async function setUpModelServices(decoderName) {
  const server = await startModelServer(createModelFiles(decoderName));
  const directory = await createTemporaryDirectory();
  const fileSystem = createNodeFileSystem(directory);
  const runtime = createFakeRuntime(fileSystem);
  const getAddress = () => server.address;

  async function listStoredFiles() {
    const paths = await readdir(directory, {recursive: true});
    return paths.filter(path => extname(path) !== '').sort();
  }
  const services = createModelServices({fileSystem, runtime, getAddress});
  return {...services, server, fileSystem, runtime, listStoredFiles};
}
