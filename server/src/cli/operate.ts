import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { emailSchema } from '@adstudio/contract';
import { makeOwner } from '../accounts/users';
import { auditCredits } from '../credits/audit';
import { type Database, openDatabase } from '../db/database';
import { OperatorError } from '../errors';
import { createLog } from '../log';
import { readSettings } from '../settings';

export async function owner(typedEmail: string): Promise<void> {
	const email = emailSchema.safeParse(typedEmail).data;
	if (!email || !(await withDatabase(db => makeOwner(db, email)))) {
		throw new OperatorError(
			`No account has the email ${typedEmail}. Sign up in the app first, and run this with the server's settings.`,
		);
	}
	console.log(`${email} is now an owner.`);
}

export async function audit(): Promise<void> {
	const differences = await withDatabase(auditCredits);
	for (const { subject, id, bucket, stored, ledger } of differences) {
		console.log(`The ${subject} ${id} is ${stored} ${bucket} credits, but the ledger says ${ledger}.`);
	}
	if (differences.length > 0) {
		process.exitCode = 1;
	} else {
		console.log('Every balance agrees with its ledger.');
	}
}

async function withDatabase<Result>(use: (db: Database) => Promise<Result>): Promise<Result> {
	const settings = readSettings();
	// An audit of a database made on the spot would pass, and mean nothing.
	if (!settings.DATABASE_URL && !existsSync(join(settings.DATA_DIR, 'postgres'))) {
		throw new OperatorError(
			`There is no database in ${settings.DATA_DIR}. Start the server first, or give its DATA_DIR.`,
		);
	}
	const database = await openDatabase(settings, createLog(settings));
	return use(database.db).finally(database.close);
}
