create table logs (
  id text collate "C" primary key,
  client_id uuid not null references clients on delete cascade,
  programme_id uuid not null,
  programme_version integer not null,
  workout_id text not null,
  group_id text not null,
  workout_name text not null,
  due_date date not null,
  -- Whether its own version had this workout due on due_date.
  scheduled boolean not null,
  -- Whether any prescribed set was left out.
  partial boolean not null,
  completed_at timestamptz not null,
  received_at timestamptz not null,
  -- [{exerciseId, order, setIndex, reps, seconds, metres, loadKg}]
  entries json not null,
  -- getExerciseTotals(entries), so that Progress never parses individual sets.
  totals json not null,
  effort smallint not null check (effort between 1 and 10),
  pain smallint not null check (pain between 0 and 10),
  comment text not null,
  -- Why exercises were left out: [{order, reason}]
  skips json not null default '[]',
  -- Entered by a professional, who is logged_by until their account is erased.
  in_clinic boolean not null default false,
  logged_by uuid references users on delete set null,
  corrected_at timestamptz
);
create index on logs (logged_by) where logged_by is not null;
create index logs_by_due_date on logs (client_id, due_date)
  include (workout_id, scheduled);
create index logs_by_completion on logs (client_id, completed_at desc)
  include (pain, programme_id);
-- Serves queries for pain >= HIGH_PAIN, which few logs match.
create index logs_with_high_pain on logs (client_id, completed_at) where pain >= 7;

create table log_corrections (
  log_id text collate "C" not null references logs on delete cascade,
  id text collate "C" not null,
  received_at timestamptz not null,
  -- The values that gave way: the log's, or the correction's own if a newer one came first.
  superseded json not null,
  primary key (log_id, id)
);

create table pain_flags (
  id integer primary key generated always as identity,
  client_id uuid not null,
  log_id text collate "C" not null references logs on delete cascade,
  pain smallint not null,
  raised_at timestamptz not null,
  opened_at timestamptz,
  opened_by uuid references users on delete set null
);
create index on pain_flags (log_id);
create index on pain_flags (opened_by);
create unique index open_pain_flags on pain_flags (client_id, log_id)
  where opened_at is null;

-- "Too sore today"
create table sore_reports (
  id text collate "C" primary key,
  client_id uuid not null references clients on delete cascade,
  pain smallint not null check (pain between 0 and 10),
  comment text not null,
  reported_at timestamptz not null
);
create index on sore_reports (client_id, reported_at desc);
