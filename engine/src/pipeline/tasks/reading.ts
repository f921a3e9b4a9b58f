import './childProcess';
import { readProduct as read } from '../../product/readProduct';
import { writeScript as write } from '../../script/writeScript';
import { keepingCauses } from './causes';

export const readProduct = keepingCauses(read);

/** The process idles from here on, so V8 would hold the photo's 300 MB of garbage all through rendering. */
export const writeScript = keepingCauses((...order: Parameters<typeof write>) =>
	write(...order).finally(() => setTimeout(() => globalThis.gc?.())),
);
