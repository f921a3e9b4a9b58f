import { findChromium } from '../../scripts/programs';

const executablePath = findChromium();
if (!executablePath) {
	throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
}

export const launchOptions = {
	executablePath,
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
