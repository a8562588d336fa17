-- A roastery's records as of one commit, packed and compressed for first syncs.
-- These rows are a cache: the server stores them again if they are deleted.
create table snapshots (
  id uuid primary key,
  -- No foreign key: its check fails if the settings change while a snapshot is read.
  roastery_id uuid not null,
  schema_version integer not null,
  seq bigint not null,
  commit_id uuid not null,
  -- The first parts hold the current records, and the others history.
  current_part_count integer not null,
  part_count integer not null,
  unique (roastery_id, schema_version, seq)
);

create table snapshot_parts (
  snapshot_id uuid not null references snapshots on delete cascade,
  position integer not null,
  gzipped_json bytea not null,
  primary key (snapshot_id, position)
);
alter table snapshot_parts alter gzipped_json set storage external;
