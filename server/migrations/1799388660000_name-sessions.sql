-- Up Migration

-- public_id identifies a session to its user, and authenticates nothing. device_name is null for older apps.
ALTER TABLE sessions ADD public_id uuid NOT NULL DEFAULT gen_random_uuid(), ADD device_name text;

-- Down Migration

ALTER TABLE sessions DROP public_id, DROP device_name;
