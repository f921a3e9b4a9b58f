import { execa } from 'execa';
import { OperatorError } from '../errors';

/** Without this check, the lack would show only as a failed ad, after its script was made and charged. */
export async function requireFfmpeg(): Promise<void> {
	await Promise.all(['ffmpeg', 'ffprobe'].map(program => execa(program, ['-version']))).catch(() => {
		throw new OperatorError(
			'ffmpeg and ffprobe must be on PATH. Install them: `apt install ffmpeg` or `brew install ffmpeg`.',
		);
	});
}
