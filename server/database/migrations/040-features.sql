-- The names of the optional features that an admin has turned on.
alter table roasteries add features jsonb not null default '[]';
