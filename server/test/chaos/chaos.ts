import { setMaxListeners } from 'node:events';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { seededRandom } from '../../../engine/src/random';
import { newUser } from '../support/httpClient';
import { startCluster } from './cluster';
import { createCustomers } from './customer';
import { createKiller, VICTIMS, waitFor } from './kills';
import { checkLeftovers } from './leftovers';

const SAMPLE_PHOTO = new URL('../../../docs/images/sample-product.png', import.meta.url);
const ADS_PER_USER = 20;
const PACKS = 3;
/** With no cap, the kills would be over while nearly every ad was still queued. */
const MAX_UNFINISHED = 40;
/** A real ad is slow to reach its render, so the last kills wait for it. */
const REAL_VICTIMS = ['ffmpeg', 'worker', 'postgres'];
/** How long after its orders a kill may come: an API's falls among the requests, the others' among the jobs. */
const KILL_WINDOW_MS = { api: 150, worker: 1500, ffmpeg: 500, postgres: 1200 };

/** One round for each kill, with its share of the ads. The same seed gives the same rounds. */
function planRounds({ ads, real, kills }, random) {
	const randomKills = kills - real;
	const victims = random.shuffle(Array.from({ length: randomKills }, (_, i) => VICTIMS[i % VICTIMS.length]));
	const dueBy = round => Math.round(((ads - real) * round) / randomKills);
	return [
		...victims.map((victim, i) => ({ victim, orders: dueBy(i + 1) - dueBy(i), isReal: false })),
		...Array.from({ length: real }, (_, i) => ({
			victim: REAL_VICTIMS[i % REAL_VICTIMS.length],
			orders: 1,
			isReal: true,
		})),
	].map(round => ({ ...round, delayMs: random.between(0, KILL_WINDOW_MS[round.victim]) }));
}

/** Orders `ads` ads while killing `kills` processes. It throws at the first broken promise, or gives its figures. */
export async function runChaos(dir, options, report = () => undefined) {
	const cluster = await startCluster(dir, options);
	const failing = new AbortController();
	const signal = AbortSignal.any([failing.signal, options.signal]);
	setMaxListeners(0, signal);
	try {
		await waitFor(cluster.isWhole, signal);
		const figures = await trade(cluster, options, { signal, fail: error => failing.abort(error), report });
		return { ...figures, ...(await checkLeftovers(cluster)) };
	} catch (error) {
		throw signal.aborted ? signal.reason : error;
	} finally {
		failing.abort();
		await cluster.close();
	}
}

async function trade(cluster, options, { signal, fail, report }) {
	const rounds = planRounds(options, seededRandom(options.seed));
	const killer = createKiller(cluster, seededRandom(options.seed, 1));
	const customers = createCustomers();
	const realPhoto = await readFile(SAMPLE_PHOTO);
	const smallPhoto = await sharp(realPhoto).resize(200).jpeg().toBuffer();
	const accounts = await Promise.all(
		Array.from({ length: Math.max(2, Math.ceil(options.ads / ADS_PER_USER)) }, async () => ({
			user: await newUser(cluster.address, PACKS, signal),
			purchases: [],
		})),
	);

	let ordered = 0;
	let unfinished = 0;
	function order(isReal) {
		const number = ++ordered;
		const { user, purchases } = accounts[number % accounts.length];
		const fields = isReal
			? { productName: 'Morning juice', image: realPhoto, voiceEnabled: true }
			: { productName: `Tea ${number}`, image: smallPhoto, referenceText: 'Green tea', voiceEnabled: number % 3 > 0 };
		unfinished++;
		const purchase = customers.buyAd(user, fields, { wantsRetake: !isReal && number % 5 === 0 });
		purchases.push(purchase.catch(fail).finally(() => unfinished--));
	}

	const kills = Object.fromEntries(VICTIMS.map(victim => [victim, 0]));
	for (const [round, { victim, orders, isReal, delayMs }] of rounds.entries()) {
		await waitFor(() => unfinished < MAX_UNFINISHED, signal);
		// Kills overlap the recovery from earlier ones, but each falls on a cluster that is serving.
		await waitFor(async () => cluster.up('api')[0] && cluster.up('worker')[0] && (await killer.isDatabaseUp()), signal);
		Array.from({ length: orders }, () => order(isReal));
		await sleep(delayMs, undefined, { signal });
		// An ffmpeg can come and go unseen; another ad then brings another.
		await waitFor(async () => (await killer.kill(victim, isReal)) || (unfinished === 0 && order(isReal)), signal);
		kills[victim]++;
		report(`Kill ${round + 1}: ${victim}${isReal ? ', in a real render' : ''}. Ads under way: ${unfinished}.`);
	}

	const lastKill = performance.now();
	await waitFor(() => unfinished === 0, signal);
	const secondsToDrain = Math.round((performance.now() - lastKill) / 1000);
	await waitFor(cluster.isWhole, signal);
	await Promise.all(
		accounts.map(async ({ user, purchases }) =>
			customers.checkAccount(user, PACKS * 100, await Promise.all(purchases)),
		),
	);
	return { ads: ordered, kills, ...customers.tally, secondsToDrain };
}
