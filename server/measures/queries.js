import {shownName} from '../accounts/shownName.js';
import {prepared} from '../database/prepared.js';
import {forbidden} from '../errors.js';

const selectMeasures = (condition) =>
  prepared(`
    select id, client_id, preset, name, unit, direction, target, criterion_stage,
      (select coalesce(json_agg(json_build_object(
          'id', v.id, 'date', date, 'value', value,
          'recordedByName', ${shownName('recorded_by')}) order by date), '[]')
        from measure_values v where measure_id = m.id) as "values"
    from measures m where ${condition} order by position`);

const findByClientId = selectMeasures('client_id = $1');
const findById = selectMeasures('id = $1');

/** A client's measures in creation order, each with its values sorted by date. */
export const listMeasures = ({db}, clientId) => findByClientId(db, clientId);

export async function getMeasure({db}, measureId) {
  const [measure] = await findById(db, measureId);
  if (!measure) throw forbidden();
  return measure;
}
