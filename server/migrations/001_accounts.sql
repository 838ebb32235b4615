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
  deletion_requested_at timestamptz,
  -- The sign-ins that the request ended, so that each device can be told why.
  ended_token_hashes bytea[]
);
create index on users (deletion_requested_at)
  where deletion_requested_at is not null;

-- Lets erasure find invites that were addressed to a user's earlier email.
create table previous_emails (
  user_id uuid not null references users on delete cascade,
  email text not null,
  replaced_at timestamptz not null
);
create index on previous_emails (user_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  device_name text not null default '',
  created_at timestamptz not null,
  last_used_at timestamptz not null,
  -- When its user last confirmed by a code that it is still them.
  confirmed_at timestamptz
);
create index on sessions (user_id);

create table email_codes (
  email text not null,
  purpose text not null check (purpose in ('signIn', 'confirm', 'newEmail')),
  -- Who asked, for a code that only they may use.
  user_id uuid references users on delete cascade,
  salt bytea not null,
  code_hash bytea not null,
  tries integer not null,
  expires_at timestamptz not null,
  primary key (email, purpose)
);

-- An address that has been proven, and has no account yet.
create table signups (
  token_hash bytea primary key,
  email text not null,
  expires_at timestamptz not null
);

create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  credential_id text not null unique,
  public_key bytea not null,
  counter bigint not null,
  device_name text not null,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index on passkeys (user_id);

create table passkey_challenges (
  challenge_hash bytea primary key,
  -- Who is adding a passkey; null for a sign-in.
  user_id uuid references users on delete cascade,
  expires_at timestamptz not null
);

-- In the shape that rate-limiter-flexible reads.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
