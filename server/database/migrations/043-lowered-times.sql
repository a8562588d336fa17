-- The time that an accepted change got, if its own was ahead of the server's.
alter table receipts add lowered_at timestamptz;
