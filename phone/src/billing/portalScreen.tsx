import { Redirect } from 'expo-router';
import { serverUrl } from '../api/client';
import { useIsOnline } from '../connection';
import { Screen } from '../ui/screen';
import { Placard } from '../ui/states';
import { usePortal } from './portalLink';
import { PortalPage } from './portalPage';

export function PortalScreen() {
	const path = usePortal(state => state.path);
	const isOnline = useIsOnline();
	if (path === null) {
		return <Redirect href="/billing" />;
	}
	return (
		<Screen title="Billing portal" pushed>
			{isOnline ? (
				<PortalPage url={serverUrl(path)} />
			) : (
				<Placard
					icon="cloud-offline-outline"
					title="The portal needs a connection"
					message="It opens again as soon as you reconnect."
				/>
			)}
		</Screen>
	);
}
