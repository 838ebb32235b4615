import assert from 'node:assert/strict';
import {readFile, readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {getPlan} from '../../src/store/today/api.js';
import {cutNetwork, launch} from './support/app.js';
import {createDevice} from './support/device.js';

// Each file is a release's storage, after a client logged a workout offline.
const FOLDER = new URL('../fixtures/devices/', import.meta.url);

for (const file of await readdir(FOLDER)) {
  test(`a device's state from ${file} opens with its user, programme and unsent log`, async (t) => {
    cutNetwork(t);
    const device = createDevice({url: 'http://localhost'});
    const stored = JSON.parse(await readFile(new URL(file, FOLDER), 'utf8'));
    for (const [key, text] of Object.entries(stored))
      await device.storage.setItem(key, text);

    const app = await launch(t, device);
    const {data: plan} = await app.dispatch(getPlan.initiate({}));
    const {session, outbox} = app.state();
    assert.equal(session.user.name, 'Sam Rivera');
    assert.match(JSON.stringify(plan), /Knee rehab/);
    assert.deepEqual(
      outbox.map(({kind, payload}) => [kind, payload.pain]),
      [['log', 3]],
    );
  });
}
