CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'The ledger is append-only';
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_keeps_rows BEFORE DELETE OR TRUNCATE ON ledger
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
--> statement-breakpoint
-- The one edit allowed is erasing a note, which deleting an account does.
CREATE TRIGGER ledger_keeps_values BEFORE UPDATE ON ledger FOR EACH ROW
	WHEN (NEW.note <> '' OR to_jsonb(NEW) - 'note' <> to_jsonb(OLD) - 'note')
	EXECUTE FUNCTION refuse_ledger_change();
--> statement-breakpoint
INSERT INTO active_plan_totals (starter, pro) VALUES (0, 0);
