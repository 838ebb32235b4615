import {DELETED_USER} from '../../domain/names.js';

/** SQL for the name to show for the user id in `column`, who may have left. */
export const shownName = (column) => `coalesce(
  (select named.name from users named
    where named.id = ${column} and named.deletion_requested_at is null),
  '${DELETED_USER}')`;
