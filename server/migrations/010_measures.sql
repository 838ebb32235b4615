create table measures (
  id uuid primary key default gen_random_uuid(),
  -- Sort key: lower for an older measure.
  position integer generated always as identity,
  client_id uuid not null references clients on delete cascade,
  -- A key of MEASURE_PRESETS, which sets the valid range. Null for a custom measure.
  preset text,
  name text not null,
  unit text not null,
  direction text not null check (direction in ('higher', 'lower')),
  target numeric,
  -- The stage for which the target is an entry criterion.
  criterion_stage text check (criterion_stage is null or target is not null)
);
create index on measures (client_id);

create table measure_values (
  id uuid primary key default gen_random_uuid(),
  measure_id uuid not null references measures on delete cascade,
  date date not null,
  value numeric not null,
  recorded_by uuid references users on delete set null,
  unique (measure_id, date)
);
create index on measure_values (recorded_by);
