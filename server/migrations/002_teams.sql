create table teams (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  owner_id uuid references users on delete set null,
  created_at timestamptz not null
);

alter table users add team_id uuid references teams on delete set null;
create index on users (team_id) where team_id is not null;
