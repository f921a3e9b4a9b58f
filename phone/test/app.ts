import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { endSession } from '../src/api/session';
import { writeToken } from '../src/api/tokenStore';
import { http } from '../src/api/client';
import { usePreferences } from '../src/preferences';

const ID = '0b6f3c1e-8a52-4d7b-9c33-5e1f2a7d9b40';
const NOW = '2027-01-06T10:00:00.000Z';

export const BILLING = { balance: { planCredits: 0, topupCredits: 100 }, plan: null };

export const READY_AD = {
	id: ID,
	userId: ID,
	productName: 'Carrot Juice',
	referenceText: null,
	funnel: 'TOF',
	voiceEnabled: true,
	voiceId: 'af_heart',
	status: 'ready',
	errorCode: null,
	creditsCharged: 10,
	createdAt: NOW,
	updatedAt: NOW,
	product: null,
	identity: null,
	beats: [],
	lines: [],
	scenes: [1, 2, 3, 4, 5, 6].map(index => ({
		index,
		prompt: 'A kitchen',
		clipPath: null,
		thumbnailPath: null,
		status: 'ready',
		durationSec: 6.7,
		backdrop: 'drawn',
		filmingTip: 'Pour a glass.',
	})),
	notices: [],
	thumbnailPath: null,
	imagePath: null,
	audioPath: null,
	videoPath: '/media/video.mp4?signature=old',
	subtitlesPath: '/media/captions.srt?signature=old',
	failure: null,
	change: null,
	failedChange: null,
	voiceSwitchCredits: 0,
};

const USUAL_ANSWERS = {
	'GET /config': {
		billing: 'local',
		prices: { currency: 'USD', starterCents: 2900, proCents: 4900, topupCents: 2500 },
		hasVoiceService: false,
		google: null,
	},
	'GET /me': { ...BILLING, id: ID, email: 'creator@example.com', role: 'creator', hasPassword: true, voiceKey: null },
	'GET /billing': BILLING,
	'GET /me/ledger': { items: [], next: null },
	'GET /ads': { items: [], next: null },
	[`GET /ads/${ID}`]: READY_AD,
};

/** Starts the whole app as a phone would. `answers` maps a route to its body, or to a status that refuses it. */
export async function launch({ url = '/', token = 'saved-token', answers: given = {} } = {}) {
	await endSession('signedOut');
	await AsyncStorage.clear();
	usePreferences.setState(usePreferences.getInitialState());
	await writeToken(token);
	const answers = { ...USUAL_ANSWERS, ...given };
	const requests = [];
	http.defaults.adapter = async config => {
		const route = `${config.method.toUpperCase()} ${config.url}`;
		requests.push({ route, ...config });
		const answer = answers[route] ?? 404;
		if (typeof answer === 'number') {
			throw new AxiosError('Refused', undefined, config, undefined, {
				status: answer,
				data: { code: 'refused', message: 'Refused.' },
			});
		}
		return { status: 200, data: answer, headers: {}, config };
	};
	renderRouter('./app', { initialUrl: url });
	return { answers, lastRequest: route => requests.findLast(request => request.route === route) };
}
