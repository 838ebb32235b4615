create table exercises (
  id uuid primary key default gen_random_uuid(),
  owner_pro_id uuid references users on delete set null,
  name text not null,
  instructions text not null,
  media_url text,
  media_type text check (media_type in ('image', 'video')),
  measure text not null check (measure in ('reps', 'time', 'distance')),
  equipment text[] not null,
  default_dose jsonb,
  -- Which of the starter set it began as, if any.
  starter_key text,
  deleted_at timestamptz,
  unique (owner_pro_id, starter_key)
);
create index on exercises (media_url) where media_url is not null;

create table media (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid references users on delete set null,
  -- Null until the file has been checked and stored.
  url text unique,
  -- When it was uploaded, or last attached to something.
  touched_at timestamptz not null
);
create index on media (owner_id);
