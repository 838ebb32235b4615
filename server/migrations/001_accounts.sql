-- An instant inside JSON, in the form that the API uses everywhere.
create function iso(instant timestamptz) returns text
language sql stable parallel safe
as $$ select to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null,
  role text not null check (role in ('pro', 'client')),
  tz text not null,
  units text not null default 'kg' check (units in ('kg', 'lb')),
  clinic_name text not null default '',
  clinic_phone text not null default '',
  created_at timestamptz not null,
  deletion_requested_at timestamptz
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  device_name text not null default '',
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (user_id);
