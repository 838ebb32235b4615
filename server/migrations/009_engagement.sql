create table rules (
  id uuid primary key default gen_random_uuid(),
  -- Lower for an older rule.
  position integer generated always as identity,
  pro_id uuid not null references users on delete cascade,
  type text not null,
  -- Otherwise it is meant for those in rule_clients.
  for_all boolean not null,
  stage text,
  threshold_days integer,
  time_of_day text,
  only_if_missed boolean not null,
  message_template text not null,
  enabled boolean not null,
  active_since timestamptz not null,
  last_run_at timestamptz
);
create index on rules (pro_id);

create table rule_clients (
  rule_id uuid not null references rules on delete cascade,
  client_id uuid not null references clients on delete cascade,
  primary key (rule_id, client_id)
);
create index on rule_clients (client_id);

-- When each rule last counted as fired for a client. Like the events below, it
-- outlasts the rule.
create table rule_firings (
  client_id uuid not null references clients on delete cascade,
  rule_id uuid not null,
  type text not null,
  setting text not null,
  occasion text not null,
  fired_at timestamptz not null,
  primary key (client_id, rule_id, type, setting)
);

create table engagement_events (
  id bigint primary key generated always as identity,
  rule_id uuid not null,
  pro_id uuid not null references users on delete cascade,
  client_id uuid not null references clients on delete cascade,
  type text not null,
  setting text not null,
  occasion text not null,
  text text not null,
  channel text not null check (channel in ('push', 'message')),
  fired_at timestamptz not null,
  constraint one_event_an_occasion unique (client_id, type, setting, occasion)
);
create index on engagement_events (pro_id, fired_at desc, id desc);

alter table clients
  add left_out_of_rules boolean not null default false,
  add last_check_in_at timestamptz,
  add previous_check_in_at timestamptz;

-- One row: when the rules last ran, or else when the first server started.
create table sweep_state (
  only_row boolean primary key default true check (only_row),
  ran_at timestamptz not null
);

create index logs_by_arrival on logs (client_id, received_at);
