-- One row for each user whose import is running.
create unlogged table import_progress (
  user_id uuid primary key,
  stage text not null,
  fraction real not null
);
