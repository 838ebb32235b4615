create table templates (
  id uuid primary key default gen_random_uuid(),
  owner_pro_id uuid not null references users on delete cascade,
  title text not null,
  weeks integer not null check (weeks between 1 and 52),
  workouts json not null,
  -- With whichever team its owner is in.
  shared boolean not null default false,
  starter boolean not null default false,
  starter_key text,
  updated_at timestamptz not null
);
create unique index on templates (owner_pro_id, starter_key);

create table template_exercises (
  template_id uuid not null references templates on delete cascade,
  exercise_id uuid not null references exercises,
  primary key (template_id, exercise_id)
);
create index on template_exercises (exercise_id);

create view template_readers as
select id as template_id, owner_pro_id as pro_id from templates
union all
select templates.id, teammate.id
from templates
join users owner on owner.id = templates.owner_pro_id
join users teammate on teammate.team_id = owner.team_id and teammate.id <> owner.id
where templates.shared;
