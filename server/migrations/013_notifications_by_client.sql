-- Deleting a client cascades here, and would otherwise scan everyone's notifications.
create index on notifications (client_id);
