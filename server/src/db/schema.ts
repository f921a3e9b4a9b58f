import type {
	Ad,
	AdChange,
	AdErrorCode,
	AdStatus,
	Balance,
	Funnel,
	LedgerEntry,
	Plan,
	Role,
	VoiceId,
} from '@adstudio/contract';
import type { AdWork } from '@adstudio/engine';
import { sql } from 'drizzle-orm';
import {
	bigint,
	boolean,
	check,
	customType,
	date,
	index,
	integer,
	json,
	pgTable,
	primaryKey,
	text,
	timestamp,
	uniqueIndex,
	uuid,
} from 'drizzle-orm/pg-core';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const instant = () => timestamp({ withTimezone: true });
/** Rises with each row, for paging. */
const position = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
const userId = () =>
	uuid()
		.notNull()
		.references(() => users.id);

/** A deleted user keeps an empty row, which ledger and payment rows point to. */
export const users = pgTable(
	'users',
	{
		id: uuid().primaryKey().defaultRandom(),
		position: position(),
		email: text().notNull(),
		passwordHash: text(),
		/** Google's `sub`. */
		authSubject: text(),
		/** Set once a reset mail, or Google, has shown that the address is this user's. */
		emailProvedAt: instant(),
		role: text().$type<Role>().notNull().default('creator'),
		createdAt: instant().notNull(),
		deletedAt: instant(),
	},
	table => [
		uniqueIndex('users_email')
			.on(table.email)
			.where(sql`deleted_at is null`),
		uniqueIndex('users_auth_subject')
			.on(table.authSubject)
			.where(sql`auth_subject is not null`),
		index('users_position').on(table.position),
		index('users_search').using('gin', table.email.op('gin_trgm_ops')).with({ fastupdate: 'off' }),
		index('users_short_search')
			.using('gin', sql`short_parts(email)`)
			.with({ fastupdate: 'off' }),
		index('users_owners')
			.on(table.id)
			.where(sql`role = 'owner'`),
	],
);

export const sessions = pgTable(
	'sessions',
	{
		id: uuid().primaryKey().defaultRandom(),
		userId: userId(),
		tokenHash: text().notNull().unique('sessions_token_hash'),
		expiresAt: instant().notNull(),
	},
	table => [index('sessions_user').on(table.userId), index('sessions_expiry').on(table.expiresAt)],
);

export const passwordResets = pgTable(
	'password_resets',
	{ tokenHash: text().primaryKey(), userId: userId(), expiresAt: instant().notNull() },
	table => [index('password_resets_user').on(table.userId)],
);

export const voiceKeys = pgTable('voice_keys', {
	userId: userId().primaryKey(),
	ciphertext: bytes().notNull(),
	last4: text().notNull(),
	verifiedAt: instant(),
});

export const balances = pgTable(
	'balances',
	{
		userId: userId().primaryKey(),
		planCredits: integer().notNull().default(0),
		topupCredits: integer().notNull().default(0),
	},
	() => [check('balances_floor', sql`plan_credits >= 0 and topup_credits >= 0`)],
);

/** Append-only, by a trigger in the migrations. Rows outlive their ad. */
export const ledger = pgTable(
	'ledger',
	{
		id: position().primaryKey(),
		userId: userId(),
		delta: integer().notNull(),
		bucket: text().$type<LedgerEntry['bucket']>().notNull(),
		reason: text().$type<LedgerEntry['reason']>().notNull(),
		adId: uuid(),
		actorId: uuid().references(() => users.id),
		note: text().notNull(),
		createdAt: instant().notNull(),
	},
	table => [
		index('ledger_user').on(table.userId, table.id),
		check('ledger_moves_credits', sql`delta <> 0 and bucket in ('plan', 'topup')`),
	],
);

export const subscriptions = pgTable(
	'subscriptions',
	{
		id: uuid().primaryKey().defaultRandom(),
		userId: userId().unique('subscriptions_user'),
		plan: text().$type<Plan>().notNull(),
		pendingPlan: text().$type<Plan>(),
		status: text().$type<'active' | 'past_due' | 'canceled'>().notNull(),
		/** Periods are whole months from here. */
		anchor: instant().notNull(),
		/** Rises whenever plan credits are reset. */
		cycle: integer().notNull(),
		periodStart: instant().notNull(),
		periodEnd: instant().notNull(),
		cancelAt: instant(),
		/** When an unpaid plan ends. */
		lapseAt: instant(),
		/** When the plan next renews or ends. */
		dueAt: instant().generatedAlwaysAs(
			sql`case when status <> 'canceled' then coalesce(cancel_at, lapse_at, period_end) end`,
		),
		externalCustomerId: text().notNull(),
		externalSubId: text().notNull(),
	},
	table => [index('subscriptions_due').on(table.dueAt)],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;

export const billingEvents = pgTable('billing_events', {
	externalId: text().primaryKey(),
	userId: userId(),
	kind: text().notNull(),
	createdAt: instant().notNull(),
});

export const payments = pgTable(
	'payments',
	{
		id: position().primaryKey(),
		userId: userId(),
		kind: text().$type<'subscription' | 'topup'>().notNull(),
		description: text().notNull(),
		amountCents: integer().notNull(),
		currency: text().notNull(),
		externalId: text().notNull().unique('payments_external_id'),
		createdAt: instant().notNull(),
	},
	table => [index('payments_user').on(table.userId, table.id)],
);

// Running totals, so that the metrics read at most 31 rows however many users there are.
export const activePlanTotals = pgTable('active_plan_totals', {
	starter: integer().notNull(),
	pro: integer().notNull(),
});

export const topupTotals = pgTable(
	'topup_totals',
	{ currency: text().notNull(), day: date().notNull(), cents: bigint({ mode: 'number' }).notNull() },
	table => [primaryKey({ columns: [table.currency, table.day] })],
);

/** What an ad's current job was charged, and in which billing cycle. */
export interface Reservation extends Balance {
	cycle: number;
}

/** An edit of a ready ad, and the voice that the ad has once it succeeds. */
export interface PendingChange extends AdChange {
	voiceEnabled: boolean;
	voiceId: VoiceId;
}

export const ads = pgTable(
	'ads',
	{
		id: uuid().primaryKey(),
		position: position(),
		userId: userId(),
		productName: text().notNull(),
		funnel: text().$type<Funnel>().notNull(),
		voiceEnabled: boolean().notNull(),
		voiceId: text().$type<VoiceId>().notNull(),
		/** The user chose the platform voice over their own key. */
		platformVoice: boolean().notNull().default(false),
		status: text().$type<AdStatus>().notNull(),
		errorCode: text().$type<AdErrorCode>(),
		failure: json().$type<{ message: string; creditsRefunded: number }>(),
		/** The net of the ad's ledger rows in each bucket. */
		planCharged: integer().notNull().default(0),
		topupCharged: integer().notNull().default(0),
		/** What is on show: the brief, beats, scenes and the names of the files. */
		work: json().$type<AdWork>().notNull(),
		/** Copied from the work, so that lists need not read it. */
		thumbnail: text(),
		/** The only job, and attempt at it, that may write to this row. */
		jobId: uuid(),
		attempt: integer(),
		reservation: json().$type<Reservation>(),
		change: json().$type<PendingChange>(),
		/** The work of the change in progress. It replaces `work` when the change succeeds. */
		draft: json().$type<AdWork>(),
		failedChange: json().$type<NonNullable<Ad['failedChange']>>(),
		createdAt: instant().notNull(),
		updatedAt: instant().notNull(),
	},
	table => [
		index('ads_user').on(table.userId, table.position),
		index('ads_in_progress')
			.on(table.userId)
			.where(sql`job_id is not null`),
		check('ads_charge_floor', sql`plan_charged >= 0 and topup_charged >= 0`),
	],
);
export type AdRow = typeof ads.$inferSelect;

/** How many ads a user has made of a product, deleted ones too. */
export const productCounts = pgTable(
	'product_counts',
	{
		userId: userId(),
		nameHash: text().notNull(),
		ads: integer().notNull(),
		/** How many other products the user had made ads for before this one. */
		position: integer().notNull().default(0),
	},
	table => [primaryKey({ columns: [table.userId, table.nameHash] })],
);

export const idempotencyKeys = pgTable(
	'idempotency_keys',
	{
		userId: userId(),
		route: text().notNull(),
		key: text().notNull(),
		fingerprint: text().notNull(),
		answer: json(),
		/** The ad that the answer shows. The answer is erased with that ad, and the key stays. */
		adId: uuid(),
		/** Null for a key that is kept as long as its account. */
		expiresAt: instant(),
	},
	table => [
		primaryKey({ columns: [table.userId, table.route, table.key] }),
		index('idempotency_keys_ad').on(table.adId),
		index('idempotency_keys_expiry').on(table.expiresAt),
	],
);

/** The columns are those that rate-limiter-flexible expects, in its order. */
export const rateLimits = pgTable('rate_limits', {
	key: text().primaryKey(),
	points: integer().notNull().default(0),
	expire: bigint({ mode: 'number' }),
});
