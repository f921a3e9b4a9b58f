import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { lazy, Suspense, type ComponentType } from 'react';
import { View } from 'react-native';
import type { BarsProps } from './bars';

/** Skia's drawing engine must load before any chart code does. Without it, or WebGL, the figures stand alone. */
async function loadBars(): Promise<ComponentType<BarsProps>> {
	if (!document.createElement('canvas').getContext('webgl2')) {
		return () => null;
	}
	await LoadSkiaWeb({ locateFile: file => `${process.env.EXPO_BASE_URL}/${file}` });
	return (await import('./bars')).Bars;
}

const LazyBars = lazy<ComponentType<BarsProps>>(async () => ({ default: await loadBars().catch(() => () => null) }));

export function BarChart(props: BarsProps) {
	return (
		<Suspense fallback={<View style={{ height: props.height }} />}>
			<LazyBars {...props} />
		</Suspense>
	);
}
