-- Refusing an address that is active in another roastery would reveal that account.
drop index users_active_email;
