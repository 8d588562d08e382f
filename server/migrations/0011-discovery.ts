export default /* sql */ `
  -- An order of posts or profiles that cursors point into. The id is a digest of the order, so each is stored once.
  create table rankings (
    id uuid primary key,
    -- 16 bytes for each ranked id.
    ids bytea not null,
    kept_until timestamptz(3) not null
  );
  -- Uncompressed, a slice is read without the rest, so a late page costs what the first does.
  alter table rankings alter column ids set storage external;
`;
