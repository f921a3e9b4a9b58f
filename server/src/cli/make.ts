import { randomInt } from 'node:crypto';
import { join } from 'node:path';
import { makeAd } from './makeAd';
import { readOrder, withEngine } from './makeSession';

export interface MakeFlags {
	image?: string;
	reference?: string;
	name: string;
	funnel: string;
	voice: boolean;
	voiceId?: string;
	seed?: string;
	sheetOnly?: boolean;
	out: string;
}

export async function make({ name, reference, voice, seed, ...flags }: MakeFlags): Promise<void> {
	const named = { productName: name, referenceText: reference, voiceEnabled: voice };
	const order = readOrder({ ...flags, ...named, seed: seed ?? randomInt(1_000_000) });
	await withEngine(async (engine, signal) => {
		const { identity, notices, stageSeconds } = await makeAd(engine, order, signal);
		const stages = Object.entries(stageSeconds).map(([stage, seconds]) => `${stage} ${seconds.toFixed(1)} s`);
		console.log(`Made ${join(order.out, order.sheetOnly ? 'sheet.jpg' : 'ad.mp4')}: ${identity} (seed ${order.seed})`);
		console.log(stages.join(', '));
		notices.forEach(notice => console.log(`Note: ${notice.message}`));
	});
}
