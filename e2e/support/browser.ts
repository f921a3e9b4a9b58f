import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
	const found = process.env.CHROMIUM_PATH || NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
	if (!found) {
		throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
	}
	return found;
}

export const launchOptions = {
	executablePath: findChromium(),
	args: [
		'--disable-background-networking',
		'--disable-component-update',
		'--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
		'--mute-audio',
		// The console's charts need WebGL, and test machines have no GPU.
		'--enable-unsafe-swiftshader',
	],
};

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'UTC' };
