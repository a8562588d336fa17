-- A backup cannot tell who was deactivated after it, so a restore lists every
-- user here. A listed user cannot sign in.
create table unconfirmed_users (
  roastery_id uuid not null,
  user_id uuid not null,
  primary key (roastery_id, user_id),
  foreign key (roastery_id, user_id) references users
);
