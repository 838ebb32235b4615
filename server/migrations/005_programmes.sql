create table programmes (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null references clients on delete cascade,
  status text not null default 'draft'
    check (status in ('draft', 'published', 'archived')),
  version integer not null,
  published_version integer,
  -- {version, startDate, proId, message}: to be published on its start date.
  scheduled jsonb
);
create index on programmes (client_id);
create unique index one_published_programme on programmes (client_id)
  where status = 'published';
create index scheduled_programmes on programmes (client_id)
  where scheduled is not null;

create table programme_versions (
  programme_id uuid not null references programmes on delete cascade,
  version integer not null,
  title text not null,
  start_date date not null,
  weeks integer not null check (weeks between 1 and 52),
  -- Read and written whole, which json does faster than jsonb.
  workouts json not null,
  saved_at timestamptz not null,
  saved_by uuid references users on delete set null,
  primary key (programme_id, version)
);
create index on programme_versions (saved_by);

-- A log names only its workout and version, so that id must lead to one programme.
create table programme_workouts (
  client_id uuid not null,
  workout_id text not null,
  programme_id uuid not null references programmes on delete cascade,
  primary key (client_id, workout_id)
);
create index on programme_workouts (programme_id);

-- Every exercise that any version has held.
create table programme_exercises (
  programme_id uuid not null references programmes on delete cascade,
  exercise_id uuid not null references exercises,
  primary key (programme_id, exercise_id)
);
create index on programme_exercises (exercise_id);

create table publications (
  id integer primary key generated always as identity,
  client_id uuid not null references clients on delete cascade,
  programme_id uuid not null,
  version integer not null,
  published_at timestamptz not null,
  published_by uuid references users on delete set null,
  -- In the client's zone: its own date, and the next publication's.
  published_on date not null,
  superseded_on date,
  -- The version without its items, so that a schedule never reads whole versions.
  outline json not null,
  -- Leads to the client's last dose of an exercise without reading every version.
  exercise_ids uuid[] not null default '{}',
  foreign key (programme_id, version) references programme_versions on delete cascade
);
create index on publications (client_id, id);
create index on publications (programme_id, version);
create index on publications (published_by);
create index publications_by_end on publications (client_id, coalesce(superseded_on, 'infinity'));
