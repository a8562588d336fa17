-- Signs status keys. It has one row, and belongs in backups, so that a key
-- outlasts a restore.
create table status_secret (secret text not null);
insert into status_secret values (gen_random_uuid()::text || gen_random_uuid());
