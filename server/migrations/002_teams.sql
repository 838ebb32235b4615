create table teams (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  owner_id uuid references users on delete set null,
  created_at timestamptz not null
);

alter table users add team_id uuid references teams on delete set null;
create index on users (team_id) where team_id is not null;

-- Keyed by email address, because the invitee may have no account yet.
create table team_invites (
  id uuid primary key default gen_random_uuid(),
  team_id uuid not null references teams on delete cascade,
  email text not null,
  invited_by uuid not null references users on delete cascade,
  expires_at timestamptz not null,
  unique (team_id, email)
);
create index on team_invites (email);
