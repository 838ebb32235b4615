import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getCaseloadTotals} from '../../../domain/clients/totals.js';

const buildClient = (fields) => ({
  status: 'active',
  stage: 'rehab',
  adherence: null,
  ...fields,
});

test('mean adherence includes 0% and skips clients with nothing due', () => {
  const clients = [75, 0, null].map((adherence) => buildClient({adherence}));
  assert.equal(getCaseloadTotals(clients).meanAdherence, 37);
});

test('mean adherence is null when nothing was due', () => {
  assert.equal(getCaseloadTotals([buildClient()]).meanAdherence, null);
});

test('an archived client counts only towards pain flags', () => {
  const client = buildClient({
    status: 'archived',
    adherence: 50,
    painFlag: true,
  });
  assert.deepEqual(getCaseloadTotals([client]), {
    activeCount: 0,
    countByStage: {},
    painFlagCount: 1,
    dueTodayCount: 0,
    meanAdherence: null,
  });
});
