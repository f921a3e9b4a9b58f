import { View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';
import { palette, tones } from '../theme';

const MAX_BAR_WIDTH = 44;

export interface BarsProps {
	values: number[];
	height: number;
}

/** Bars alone. Their figures and labels are text beside them, which screen readers can read. */
export function Bars({ values, height }: BarsProps) {
	return (
		<View aria-hidden testID="chart" style={{ height }}>
			<CartesianChart
				data={values.map((value, position) => ({ position, value }))}
				xKey="position"
				yKeys={['value']}
				domain={{ x: [-0.5, values.length - 0.5], y: [0, Math.max(1, ...values)] }}
				xAxis={{ lineWidth: 0, labelOffset: 0 }}
				yAxis={[{ lineColor: palette.outline, tickCount: 2, labelOffset: 0 }]}
			>
				{({ points, chartBounds }) => (
					<Bar
						points={points.value}
						chartBounds={chartBounds}
						color={tones.accent}
						barWidth={Math.min(MAX_BAR_WIDTH, ((chartBounds.right - chartBounds.left) / values.length) * 0.6)}
						roundedCorners={{ topLeft: 3, topRight: 3 }}
					/>
				)}
			</CartesianChart>
		</View>
	);
}
