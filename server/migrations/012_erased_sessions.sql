-- Lets a device that was offline until after the erasure learn that it must
-- delete its local data. The fingerprint is sha256(token_hash || user id), so it
-- identifies nobody without that device's token.
create table erased_sessions (
  fingerprint bytea primary key
);
