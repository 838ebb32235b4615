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
  automated boolean not null default false,
  sent_at timestamptz not null,
  unique (thread_id, seq)
);
create unique index on messages (sender_id, client_msg_id)
  where client_msg_id is not null;
create index on messages (image_url) where image_url is not null;
