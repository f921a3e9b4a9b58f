import { Linking } from 'react-native';
import { toProblem } from '../api/problem';
import { Banner } from '../ui/banner';
import { ErrorLine } from '../ui/words';
import { ACCESS_DENIED } from './pick';

/** `otherwise` tells someone who denied access what they can still do. */
export function PickProblem({ error, otherwise }: { error: unknown; otherwise: string }) {
	if (!error) {
		return null;
	}
	const { code, message } = toProblem(error);
	if (code !== ACCESS_DENIED) {
		return <ErrorLine message={message} />;
	}
	return (
		<Banner
			message={`${message} ${otherwise}`}
			action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
		/>
	);
}
