alter table users
  -- Only what differs from the defaults in domain/messages/notifications.js.
  add notification_settings jsonb not null default '{}',
  add away_notice text not null default '',
  add away_until date;

create table threads (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null unique references clients on delete cascade,
  last_seq integer not null default 0,
  -- These three ignore automated messages.
  last_client_message_at timestamptz,
  last_pro_message_at timestamptz,
  awaiting_reply_since timestamptz
);

create table messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  -- Counts from 1 in each thread, without gaps.
  seq integer not null,
  sender_id uuid references users on delete set null,
  client_msg_id text,
  text text not null,
  image_url text,
  -- The workout that it quotes.
  log_id text collate "C" references logs on delete set null,
  automated boolean not null default false,
  sent_at timestamptz not null,
  unique (thread_id, seq)
);
create unique index messages_sent_once on messages (sender_id, client_msg_id, thread_id)
  where client_msg_id is not null;
create index messages_written on messages (thread_id, seq) include (sender_id)
  where not automated;
create index on messages (sender_id);
create index on messages (image_url) where image_url is not null;
create index on messages (log_id) where log_id is not null;

create table thread_reads (
  thread_id uuid not null references threads on delete cascade,
  user_id uuid not null references users on delete cascade,
  up_to integer not null,
  primary key (thread_id, user_id)
);
create index on thread_reads (user_id);

-- For someone new to a care team, only what still awaits a reply is unread.
create function start_after_last_reply() returns trigger
language plpgsql as $$
begin
  insert into thread_reads (thread_id, user_id, up_to)
  select t.id, new.pro_id, reply.seq
  from threads t
  join clients c on c.id = t.client_id,
    lateral (
      select seq from messages
      where thread_id = t.id and not automated and sender_id is distinct from c.user_id
      order by seq desc limit 1) reply
  where t.client_id = new.client_id
  on conflict (thread_id, user_id)
    do update set up_to = greatest(thread_reads.up_to, excluded.up_to);
  return null;
end $$;

create trigger start_after_last_reply after insert on care_team
for each row execute function start_after_last_reply();

-- However a sign-in ends, every server process closes its sockets.
create function announce_session_ended() returns trigger
language plpgsql as $$
begin
  perform pg_notify('stepwell_live', json_build_object(
    'userIds', array[old.user_id],
    'event', json_build_object('type', 'session.ended', 'sessionId', old.id))::text);
  return null;
end $$;

create trigger announce_session_ended after delete on sessions
for each row execute function announce_session_ended();

create table device_tokens (
  token text primary key,
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  platform text not null check (platform in ('ios', 'android')),
  updated_at timestamptz not null
);
create index on device_tokens (session_id);
create index on device_tokens (user_id);

-- What a user has yet to be told. A row goes once neither time is set.
create table notifications (
  id bigint primary key generated always as identity,
  user_id uuid not null references users on delete cascade,
  client_id uuid not null references clients on delete cascade,
  kind text not null,
  message_seq integer,
  log_id text collate "C",
  push_at timestamptz,
  push_held boolean not null default false,
  push_failed boolean not null default false,
  -- Real time. Until then, one process is sending the push and others leave it.
  claimed_until timestamptz,
  email_at timestamptz
);
create index on notifications (user_id);
create index on notifications (push_at) where push_at is not null;
