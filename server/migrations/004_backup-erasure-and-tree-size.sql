-- Up Migration

-- True from a DELETE until the next upload. Garbage collection then deletes every part.
ALTER TABLE backups ADD is_erased boolean NOT NULL DEFAULT false;

-- The part's byte_count plus the tree_byte_count of each child.
ALTER TABLE backup_parts ADD tree_byte_count bigint NOT NULL DEFAULT 0;
