-- Up Migration

ALTER TABLE milestones ADD kind text NOT NULL DEFAULT 'anniversary';
-- No foreign key: an id that matches none of the couple's milestones means no choice.
ALTER TABLE users ADD widget_milestone_id uuid;

-- Down Migration

ALTER TABLE users DROP widget_milestone_id;
ALTER TABLE milestones DROP kind;
