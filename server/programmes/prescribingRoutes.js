import {z} from '../../domain/fields.js';
import {byId} from '../answers.js';
import {careTeam, clientAt} from '../policies.js';
import {targets} from './answers.js';
import {readPrescribing} from './prescribing.js';

const amount = z.number().nullable();
const side = z.string().nullable();

const prescribingAnswer = z.object({
  name: z.string(),
  tz: z.string(),
  precautions: z.string(),
  liveProgrammeId: z.string().nullable(),
  logCount: z.number().describe('Logs of the published programme'),
  readiness: z.array(
    z.object({groupId: z.string(), ready: z.boolean(), highPain: amount}),
  ),
  lastLogged: z
    .array(
      z.object({
        groupId: z.string(),
        exerciseId: z.string(),
        order: z.number(),
        side,
        dueDate: z.string(),
        pain: z.number(),
        entries: z.array(
          z.object({
            reps: amount,
            seconds: amount,
            metres: amount,
            loadKg: amount,
          }),
        ),
      }),
    )
    .describe('Newest first'),
  lastDoses: z.array(
    z.object({exerciseId: z.string(), dose: z.object({...targets, side})}),
  ),
});

export default async function prescribingRoutes(app) {
  app.get(
    '/clients/:id/prescribing',
    {
      config: {access: careTeam(clientAt('params.id'))},
      schema: {
        tags: ['Programmes'],
        summary:
          'A client’s precautions, what they last did and their last dose of each exercise',
        params: byId,
        response: {200: prescribingAnswer},
      },
    },
    ({client}) => readPrescribing(app.services, client),
  );
}
