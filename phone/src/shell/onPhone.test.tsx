// What only a phone runs. Everything else is tested in a browser, in e2e/.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { BILLING, launch, READY_AD } from '../../test/app';

async function press(name) {
	fireEvent.press(await screen.findByRole('button', { name }));
}

async function type(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
}

beforeEach(() => jest.clearAllMocks());

describe('the session', () => {
	test('is kept in secure storage alone, and sent as a bearer header', async () => {
		const { lastRequest } = await launch({ token: null, answers: { 'POST /auth/login': { token: 'new-token' } } });
		await type('Email', 'creator@example.com');
		await type('Password', 'a good password');
		await press('Sign in');

		expect(await screen.findByText('No ads yet — create your first')).toBeTruthy();
		expect(await SecureStore.getItemAsync('sessionToken')).toBe('new-token');
		expect(lastRequest('GET /me').headers.Authorization).toBe('Bearer new-token');
		expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('new-token');
	});

	test('leaves secure storage on a 401', async () => {
		await launch({ answers: { 'GET /me': 401 } });
		expect(await screen.findByText('Your session has ended. Sign in again.')).toBeTruthy();
		expect(await SecureStore.getItemAsync('sessionToken')).toBeNull();
	});

	test('goes to the server that the user chose, once that has answered', async () => {
		const { lastRequest } = await launch({ token: null });
		await press(/^Server/);
		await type('Server address', '192.168.1.20:3000');
		await press('Connect');
		await screen.findByText('http://192.168.1.20:3000');
		await type('Email', 'creator@example.com');
		await type('Password', 'a good password');
		await press('Sign in');
		await waitFor(() => expect(lastRequest('POST /auth/login')?.baseURL).toBe('http://192.168.1.20:3000'));
	});
});

test('a creator who follows a link to the console is turned away', async () => {
	const { lastRequest } = await launch({ url: '/console' });
	expect(await screen.findByText('There’s nothing here')).toBeTruthy();
	expect(lastRequest('GET /console/users')).toBeUndefined();
});

describe('the product photo', () => {
	test.each([
		['Camera', ImagePicker.requestCameraPermissionsAsync],
		['Gallery', ImagePicker.requestMediaLibraryPermissionsAsync],
	])('%s access is asked for at first use, and a refusal leaves the reference', async (source, askAccess) => {
		askAccess.mockResolvedValue({ granted: false });
		const { lastRequest } = await launch({ url: '/create', answers: { 'POST /ads': READY_AD } });
		await type('Product name', 'Carrot Juice');
		expect(askAccess).not.toHaveBeenCalled();

		await press(source);
		expect(await screen.findByText(/access is off for this app. You can still describe the product/)).toBeTruthy();
		await type('Reference', 'A cold-pressed juice');
		await press('Create ad');
		await screen.findByLabelText('Play the ad');
		expect(lastRequest('POST /ads').data.get('referenceText')).toBe('A cold-pressed juice');
	});

	test('a HEIC is uploaded as a JPEG', async () => {
		ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
		const heic = { uri: 'file:///photo.heic', mimeType: 'image/heic', fileSize: 2e6, width: 3024, height: 4032 };
		ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [heic] });
		const saveAsync = jest.fn(async () => ({ uri: 'file:///converted.jpg' }));
		const resize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync }) }));
		ImageManipulator.manipulate.mockReturnValue({ resize });
		const append = jest.spyOn(FormData.prototype, 'append');

		await launch({ url: '/create', answers: { 'POST /ads': READY_AD } });
		await press('Gallery');
		await screen.findByLabelText('Remove photo');
		await type('Product name', 'Carrot Juice');
		await press('Create ad');
		await screen.findByLabelText('Play the ad');

		expect(resize).toHaveBeenCalledWith({ height: 2560 });
		expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
		expect(append).toHaveBeenCalledWith('image', { uri: 'file:///converted.jpg', name: 'photo', type: 'image/jpeg' });
	});
});

describe('a ready ad', () => {
	const url = `/ads/${READY_AD.id}`;

	test('is shared from a local file, fetched by a fresh path', async () => {
		const { answers } = await launch({ url });
		await screen.findByLabelText('Play the ad');
		answers[`GET ${url}`] = { ...READY_AD, videoPath: '/media/video.mp4?signature=new' };
		await press('Share');

		await waitFor(() =>
			expect(shareAsync).toHaveBeenCalledWith('file:///cache/carrot-juice-voiced-7d9b40.mp4', {
				mimeType: 'video/mp4',
			}),
		);
		expect(File.downloadFileAsync.mock.calls[0][0]).toMatch(/\/media\/video.mp4\?signature=new$/);
	});

	test('is saved to the folder that the user picks', async () => {
		const folder = { uri: 'content://movies' };
		Directory.pickDirectoryAsync.mockResolvedValue(folder);
		await launch({ url });
		await press('Download');
		await screen.findByText('Video downloaded');
		expect(File.downloadFileAsync.mock.calls[0][1].copy).toHaveBeenCalledWith(folder, { overwrite: true });
	});

	test('refuses a clip over the limit before any of it is sent', async () => {
		ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
		ImagePicker.launchCameraAsync.mockResolvedValue({
			assets: [{ uri: 'file:///clip.mov', fileSize: 300 * 1024 * 1024 }],
		});
		const { lastRequest } = await launch({ url });
		await press(/^Use my own clip/);
		await press('Film it');
		expect(await screen.findByText(/That clip is over 200 MB/)).toBeTruthy();
		expect(lastRequest(`PUT ${url}/scenes/1/clip`)).toBeUndefined();
	});

	test('says so when its download fails', async () => {
		File.downloadFileAsync.mockRejectedValueOnce(new Error('Connection lost'));
		await launch({ url });
		await press('Share');
		expect(await screen.findByText(/The download did not finish/)).toBeTruthy();
		expect(shareAsync).not.toHaveBeenCalled();
	});
});

test('the portal opens in a web view that stays on the server, and the balance is refetched on return', async () => {
	const { answers } = await launch({
		url: '/billing',
		answers: { 'POST /billing/portal': { path: '/billing/portal/ticket' } },
	});
	await press(/^Open billing portal/);
	await screen.findByText('Billing portal');
	const { source, onShouldStartLoadWithRequest } = screen.UNSAFE_getByType('WebView').props;
	expect(source).toEqual({ uri: 'http://localhost:3000/billing/portal/ticket' });
	expect(onShouldStartLoadWithRequest({ url: source.uri })).toBe(true);
	expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);

	answers['GET /billing'] = { ...BILLING, balance: { planCredits: 0, topupCredits: 300 } };
	await press('Back');
	expect((await screen.findAllByLabelText('Top-up credits: 300')).length).toBeGreaterThan(0);
});
