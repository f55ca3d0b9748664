-- Up Migration

-- The end of the operator's grant. premium_until is now the end of the purchase alone.
ALTER TABLE users ADD COLUMN granted_until timestamptz;
-- The earlier events that have the same occurredAt as the stored one. A repeat of one is a duplicate.
ALTER TABLE users ADD COLUMN billing_tied_states jsonb NOT NULL DEFAULT '[]';

-- A grant was stored as an event that does not renew, and ends a whole number of days after the command's clock
-- reading. A whole second is far more likely a provider's timestamp. Either way, the user's premium ends when it did.
-- Without billing_occurred_at, the provider can send a purchase again that the grant replaced.
UPDATE users SET granted_until = premium_until, premium_until = NULL, billing_occurred_at = NULL
WHERE NOT premium_will_renew
  AND premium_until > billing_occurred_at
  AND extract(epoch FROM premium_until - billing_occurred_at)::numeric % 86400 = 0
  AND billing_occurred_at <> date_trunc('second', billing_occurred_at);

-- An event from the future made the server ignore every later one.
UPDATE users SET billing_occurred_at = date_trunc('milliseconds', now()) WHERE billing_occurred_at > now();

-- Down Migration

UPDATE users SET premium_until = greatest(premium_until, granted_until) WHERE granted_until IS NOT NULL;
ALTER TABLE users DROP COLUMN granted_until, DROP COLUMN billing_tied_states;
