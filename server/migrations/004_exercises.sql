create table exercises (
  id uuid primary key default gen_random_uuid(),
  owner_pro_id uuid references users on delete set null,
  name text not null,
  instructions text not null,
  media_url text,
  media_type text check (media_type in ('image', 'video')),
  measure text not null check (measure in ('reps', 'time', 'distance')),
  equipment text[] not null,
  deleted_at timestamptz
);
create index on exercises (owner_pro_id);
