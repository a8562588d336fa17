-- Each correction of opening_kg as {previousKg, userId, at}, oldest first.
alter table lots add opening_corrections jsonb not null default '[]';
