-- The orders and receipts that look like repeats, and that a user has said are not.
alter table roasteries add separate_entry_ids jsonb not null default '[]';
