import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';
import { goBack } from '../ui/screen';
import { Spinner } from '../ui/states';

/** On the web this is the pop-up, which hands its address to the opener. On Android it is a link to step back from. */
export function GoogleReturnScreen() {
	useEffect(() => {
		if (maybeCompleteAuthSession().type !== 'success') {
			goBack();
		}
	}, []);
	return <Spinner />;
}
