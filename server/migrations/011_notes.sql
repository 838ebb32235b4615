create table notes (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null references clients on delete cascade,
  author_id uuid references users on delete set null,
  -- The author's team when the note was written or shared.
  team_id uuid references teams on delete set null,
  created_at timestamptz not null
);
create index on notes (client_id, created_at desc);
create index on notes (author_id);
create index on notes (team_id);

-- Append-only: an edit inserts the next version.
create table note_versions (
  note_id uuid not null references notes on delete cascade,
  version integer not null,
  text text not null,
  saved_at timestamptz not null,
  primary key (note_id, version)
);
