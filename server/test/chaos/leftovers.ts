import assert from 'node:assert/strict';
import { join } from 'node:path';
import { assetsOf } from '@adstudio/engine';
import { paginateListObjectsV2 } from '@aws-sdk/client-s3';
import { sql } from 'drizzle-orm';
import { glob } from 'tinyglobby';
import { tidyFiles } from '../../src/ads/files';
import { openContext } from '../../src/context';
import { ads } from '../../src/db/schema';
import { readSettings } from '../../src/settings';
import { CLI, runScript } from '../support/processes';

const HOUR_MS = 60 * 60 * 1000;

async function storedFiles({ env, seaweed }) {
	if (!seaweed) {
		return (await glob('**', { cwd: join(env.DATA_DIR, 'media'), dot: true })).map(path => path.replace(/^\w+\//, ''));
	}
	const keys = [];
	for await (const page of paginateListObjectsV2({ client: seaweed.client }, { Bucket: env.S3_BUCKET })) {
		keys.push(...page.Contents.map(object => object.Key));
	}
	return keys;
}

/** Runs the tidy-ups that the processes booked, as a worker would ten minutes later, and counts the files they remove. */
async function checkMedia(cluster) {
	const context = await openContext(readSettings(cluster.env), { now: () => new Date(Date.now() + HOUR_MS) });
	try {
		const before = await storedFiles(cluster);
		const booked = await context.db.execute(
			sql`select distinct data->>'adId' as id from pgboss.job where name = 'tidy' and state = 'created'`,
		);
		for (const { id } of booked.rows) {
			await tidyFiles(context, id);
		}
		const named = (await context.db.select().from(ads)).flatMap(ad =>
			assetsOf(ad.work).map(name => `${ad.id}/${name}`),
		);
		assert.deepEqual((await storedFiles(cluster)).sort(), named.sort(), 'The store must hold what the ads name');
		return before.length - named.length;
	} finally {
		await context.close();
	}
}

/** Shuts the processes down, and checks that they leave nothing behind but the ads and a true ledger. */
export async function checkLeftovers(cluster) {
	const { env } = cluster;
	await cluster.stopNodes('SIGTERM');
	assert.deepEqual(cluster.crashes, []);
	assert.deepEqual(await cluster.processes(), [], 'Child processes are left');
	assert.deepEqual(await glob('scratch/*/*', { cwd: env.DATA_DIR, onlyFiles: false }), [], 'Scratch folders are left');
	// tsx keeps its cache there.
	assert.deepEqual(await glob('**', { cwd: env.TMPDIR, ignore: 'tsx-*/**' }), [], 'Temporary files are left');

	const [audit, tidied] = await Promise.all([runScript(CLI, ['audit'], env), checkMedia(cluster)]);
	assert.equal(audit.exitCode, 0, audit.all);
	return { tidied };
}
