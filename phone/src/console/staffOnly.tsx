import type { Me } from '@adstudio/contract';
import type { ReactNode } from 'react';
import { useMe } from '../accounts/queries';
import { NotFoundScreen } from '../ui/deadEnds';
import { Screen } from '../ui/screen';
import { Unloaded } from '../ui/states';

/** Hides the console from creators who follow a link to it. The server checks every call as well. */
export function StaffOnly({
	title,
	pushed,
	children,
}: {
	title: string;
	pushed?: boolean;
	children: (me: Me) => ReactNode;
}) {
	const query = useMe();
	if (!query.data) {
		return (
			<Screen title={title} pushed={pushed}>
				<Unloaded query={query} />
			</Screen>
		);
	}
	return query.data.role === 'creator' ? <NotFoundScreen /> : children(query.data);
}
