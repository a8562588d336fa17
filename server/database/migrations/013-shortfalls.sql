-- The corrections that were saved with roasts, and that booking their green withdraws.
alter table lots add shortfalls jsonb not null default '[]';
