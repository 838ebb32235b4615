create table clients (
  id uuid primary key default gen_random_uuid(),
  user_id uuid unique references users on delete cascade,
  -- Set by the invite, then kept in step with the account by the trigger below.
  name text not null,
  email text not null,
  tz text not null,
  deletion_requested_at timestamptz,
  status text not null default 'invited'
    check (status in ('invited', 'active', 'archived')),
  stage text not null default 'rehab'
    check (stage in ('rehab', 'return_to_activity', 'performance')),
  goals text not null default '',
  condition_tags jsonb not null default '[]',
  precautions text not null default '',
  phone text not null default '',
  onset_kind text not null default 'injury'
    check (onset_kind in ('injury', 'surgery')),
  onset_date date,
  -- For each type of attention reason, the occasion that was last dismissed.
  dismissed jsonb not null default '{}',
  archived_at timestamptz,
  outcome text,
  created_at timestamptz not null,
  joined_at timestamptz
);

create function copy_account_to_client() returns trigger
language plpgsql as $$
begin
  update clients
  set name = new.name, email = new.email, tz = new.tz,
    deletion_requested_at = new.deletion_requested_at
  where user_id = new.id;
  return null;
end $$;

create trigger copy_account_to_client
after update of name, email, tz, deletion_requested_at on users
for each row when (new.role = 'client')
execute function copy_account_to_client();

create table care_team (
  client_id uuid not null references clients on delete cascade,
  pro_id uuid not null references users on delete cascade,
  added_at timestamptz not null,
  primary key (client_id, pro_id)
);
create index on care_team (pro_id, client_id);

-- Voiding an invite deletes it, and its links with it.
create table invites (
  code text primary key,
  client_id uuid not null unique references clients on delete cascade,
  pro_id uuid not null references users on delete cascade,
  expires_at timestamptz not null,
  emailed_at timestamptz,
  used_at timestamptz
);
create index on invites (pro_id);
create index invited_addresses on clients (email) where status = 'invited';

-- Those that can be redeemed until they expire.
create view open_invites as
select i.*, c.name, c.email, c.tz, pro.name as pro_name, pro.clinic_name
from invites i
join clients c on c.id = i.client_id and c.status = 'invited'
join users pro on pro.id = i.pro_id and pro.deletion_requested_at is null
where i.used_at is null;

-- One for each email sent, so that a resend doesn't break the first link.
create table invite_links (
  token_hash bytea primary key,
  code text not null references invites on delete cascade
);
create index on invite_links (code);

create table stage_changes (
  id integer primary key generated always as identity,
  client_id uuid not null references clients on delete cascade,
  stage text not null,
  changed_at timestamptz not null,
  changed_by uuid references users on delete set null
);
create index on stage_changes (client_id);
create index on stage_changes (changed_by);

-- Days on which nothing is due. Both dates are included.
create table client_breaks (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null references clients on delete cascade,
  kind text not null check (kind in ('pause', 'archive')),
  from_date date not null,
  to_date date,
  -- When a professional ended it by hand, which moves to_date to the day before.
  ended_at timestamptz
);
create index on client_breaks (client_id);

create table access_history (
  id bigint generated always as identity,
  client_id uuid not null references clients on delete cascade,
  pro_id uuid references users on delete set null,
  area text not null,
  action text not null check (action in ('opened', 'changed')),
  at timestamptz not null,
  -- Repeats within one period are one row.
  period integer not null,
  unique (client_id, pro_id, area, action, period)
);
create index on access_history (client_id, id desc);
create index on access_history (pro_id);
