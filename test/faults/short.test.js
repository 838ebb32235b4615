import {test} from 'node:test';
import {runFaults} from './support/run.js';

test('10 devices send 210 logs and messages under faults', (t) =>
  runFaults(t, {
    proCount: 2,
    clientsPerPro: 4,
    itemCount: 210,
    roundCount: 1,
    tickIntervalMs: 250,
    skipsDelays: true,
  }));
