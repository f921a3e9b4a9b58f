import type { Run } from './run';

export async function runScriptStage(run: Run): Promise<void> {
	const { settings, signal, assets, pools } = run;
	const { brief } = run.work;
	let { product } = run.work;
	if (!product) {
		await run.fetch([brief.photo]);
		product = await pools.reader.run('readProduct', { brief, dir: assets.dir, settings }, signal);
		const made = [product.photo?.asset, product.photo?.cutout?.asset].filter(asset => asset !== brief.photo);
		await run.save(made, work => ({ ...work, product }));
	}
	const script = await pools.reader.run('writeScript', { brief, product, settings }, signal);
	await run.save([], work => ({ ...work, script }));
}
