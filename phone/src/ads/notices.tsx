import type { Ad } from '@adstudio/contract';
import { Banner } from '../ui/banner';

/** Advice that belongs beside the control that acts on it. Any other notice is a warning, at the top. */
const PLACES: Record<string, 'sound' | 'scenes' | undefined> = { no_sound: 'sound', no_live_footage: 'scenes' };

export function Notices({ ad, place }: { ad: Ad; place?: 'sound' | 'scenes' }) {
	return ad.notices
		.filter(({ code }) => PLACES[code] === place)
		.map(({ code, message }) => <Banner key={code + message} tone={place ? 'accent' : 'waiting'} message={message} />);
}
