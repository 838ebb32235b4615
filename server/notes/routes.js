import {newNoteSchema, noteSchema} from '../../domain/notes/schema.js';
import {byId, listOf, wholeList} from '../answers.js';
import {careTeam, clientAt, clientOf} from '../policies.js';
import {noteResponse, noteSummaryResponse} from './answers.js';
import {listNotes} from './queries.js';
import {createNote, editNote, shareNote} from './saving.js';
import {getNoteSummary} from './summary.js';

const tags = ['Notes'];
const clientInPath = clientAt('params.id');
const noteInPath = clientOf('notes', 'params.id');

export default async function noteRoutes(app) {
  const {services} = app;

  app.get(
    '/clients/:id/notes',
    {
      config: {access: careTeam(clientInPath)},
      schema: {
        tags,
        summary: 'Your own and your team’s notes on a client, newest first',
        params: byId,
        response: {200: listOf(noteResponse)},
      },
    },
    async ({user, client}) =>
      wholeList(await listNotes(services, user, client.id)),
  );

  app.get(
    '/clients/:id/notes/summary',
    {
      config: {access: careTeam(clientInPath)},
      schema: {
        tags,
        summary: 'Adherence, pain, load and comments since your last note',
        params: byId,
        response: {200: noteSummaryResponse},
      },
    },
    ({user, client}) => getNoteSummary(services, user, client),
  );

  app.post(
    '/clients/:id/notes',
    {
      config: {access: careTeam(clientInPath)},
      schema: {
        tags,
        summary: 'Write a note',
        params: byId,
        body: newNoteSchema,
        response: {201: noteResponse},
      },
    },
    async ({user, client, body}, reply) =>
      reply.code(201).send(await createNote(services, user, client.id, body)),
  );

  app.put(
    '/notes/:id',
    {
      config: {access: careTeam(noteInPath)},
      schema: {
        tags,
        summary: 'Edit your note, keeping its earlier text',
        params: byId,
        body: noteSchema,
        response: {200: noteResponse},
      },
    },
    ({user, client, params, body}) =>
      editNote(services, user, client.id, {id: params.id, text: body.text}),
  );

  app.post(
    '/notes/:id/share',
    {
      config: {access: careTeam(noteInPath)},
      schema: {
        tags,
        summary: 'Share with your team a note that you wrote outside any team',
        params: byId,
        response: {200: noteResponse},
      },
    },
    ({user, client, params}) => shareNote(services, user, client.id, params.id),
  );
}
