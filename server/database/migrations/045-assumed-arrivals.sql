-- Whether arrived_at was still ahead when it was entered.
alter table lots add is_arrival_assumed boolean not null default false;

update lots set is_arrival_assumed = true where arrived_at > current_date;
