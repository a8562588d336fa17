alter table payments
  drop constraint payments_method_check,
  add check (method in ('transfer', 'check', 'cash', 'card', 'other'));
