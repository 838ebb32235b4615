import {test} from 'node:test';
import {runFaults} from './support/run.js';

test('200 devices send 10,000 logs and messages under faults', (t) =>
  runFaults(t, {
    proCount: 10,
    clientsPerPro: 19,
    itemCount: 10_000,
    roundCount: 3,
    tickIntervalMs: 1000,
    skipsDelays: false,
  }));
