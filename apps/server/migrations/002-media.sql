create table uploads (
  id uuid primary key,
  owner_id uuid not null references users,
  -- Cleared when the upload is first attached.
  discard_after timestamptz
);
create index on uploads (owner_id);
create index on uploads (discard_after) where discard_after is not null;

create table attachments (
  record_id uuid not null,
  upload_id uuid not null references uploads on delete cascade,
  is_public boolean not null,
  primary key (record_id, upload_id)
);
create index on attachments (upload_id);
