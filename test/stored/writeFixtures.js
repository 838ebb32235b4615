// `npm run fixtures`: writes this version's database and device fixtures.
import assert from 'node:assert/strict';
import {erasureAt} from '../../domain/accounts/rules.js';
import {useEveryFeature} from '../support/everyFeature.js';
import {startServer} from '../support/server.js';
import {recordResponses} from './support/apiResponses.js';
import {dumpDatabase, startFrozenServer} from './support/databaseDump.js';
import {recordDevices} from './support/deviceScenario.js';
import {writeFixture} from './support/fixtureFiles.js';

const version = process.env.npm_package_version;

async function addErasedAccount({addPro, clock, runJobs}) {
  const pro = await addPro();
  await pro.post('/me/deletion');
  clock.moveTo(erasureAt(clock.now()));
  await runJobs();
}

const server = await startServer();
try {
  await addErasedAccount(server);
  const records = await useEveryFeature(server);
  const devices = await recordDevices(server, records);

  const dump = await dumpDatabase(server);
  for (const [name, rows] of Object.entries(dump.tables))
    assert.ok(
      rows.length > 0,
      `Table ${name} is empty: fill it in useEveryFeature.`,
    );

  const frozenServer = await startFrozenServer(server.env, dump.dumpedAt);
  const responses = await recordResponses(frozenServer, records).finally(
    frozenServer.stop,
  );

  writeFixture(version, 'database', dump);
  writeFixture(version, 'responses', responses);
  writeFixture(version, 'devices', devices);
} finally {
  await server.stop();
}
