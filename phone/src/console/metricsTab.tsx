import { type Metrics, PLAN_NAMES, planSchema } from '@adstudio/contract';
import { ScrollView } from 'react-native';
import { formatDay, formatMoney, formatNumber } from '../format';
import { Figure } from '../ui/figure';
import { Card, Column, Row } from '../ui/layout';
import { useScrollProps } from '../ui/screen';
import { StaleBanner, Unloaded } from '../ui/states';
import { Hint } from '../ui/words';
import { BarChart } from './barChart';
import { refreshConsole, useMetrics } from './queries';

export function MetricsTab() {
	const query = useMetrics();
	const scrollProps = useScrollProps(refreshConsole);
	if (!query.data) {
		return <Unloaded query={query} />;
	}
	return (
		<ScrollView {...scrollProps}>
			<Column gap="sm">
				<StaleBanner query={query} />
				<Card>
					<Figure
						label="Monthly recurring revenue"
						value={formatMoney(query.data.monthlyRecurringCents, query.data.currency)}
						note="From active subscriptions"
					/>
				</Card>
				<Subscriptions metrics={query.data} />
				<Topups metrics={query.data} />
			</Column>
		</ScrollView>
	);
}

function Subscriptions({ metrics: { activeSubscriptions } }: { metrics: Metrics }) {
	const counts = planSchema.options.map(plan => activeSubscriptions[plan]);
	const total = activeSubscriptions.starter + activeSubscriptions.pro;
	return (
		<Card gap="sm">
			<Figure label="Active subscriptions" value={formatNumber(total)} />
			{total > 0 && <BarChart values={counts} height={80} />}
			<Row gap="none">
				{planSchema.options.map(plan => (
					<Column key={plan} grow>
						<Hint centered={total > 0}>
							{PLAN_NAMES[plan]}: {formatNumber(activeSubscriptions[plan])}
						</Hint>
					</Column>
				))}
			</Row>
		</Card>
	);
}

function Topups({ metrics: { topupCents, topupsByDay, currency } }: { metrics: Metrics }) {
	const daily = topupsByDay.map(({ cents }) => cents);
	const note = topupCents > 0 ? `Best day: ${formatMoney(Math.max(...daily), currency)}` : 'None sold in this time';
	const ends = [topupsByDay.at(0), topupsByDay.at(-1)].flatMap(entry => entry?.day ?? []);
	return (
		<Card gap="sm">
			<Figure label="Top-up revenue, last 30 days" value={formatMoney(topupCents, currency)} note={note} />
			{topupCents > 0 && (
				<>
					<BarChart values={daily} height={110} />
					<Row spread>
						{ends.map(day => (
							<Hint key={day}>{formatDay(day)}</Hint>
						))}
					</Row>
				</>
			)}
		</Card>
	);
}
