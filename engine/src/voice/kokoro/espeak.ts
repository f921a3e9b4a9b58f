// On import, phonemizer adds crash handlers that throw again from its own bundle, so that Node prints a megabyte of
// source above any later crash in the process. They are taken off again.
const emitter: NodeJS.EventEmitter = process;
const before = ['uncaughtException', 'unhandledRejection'].map(event => ({ event, known: emitter.listeners(event) }));

export const { phonemize } = await import('phonemizer');

for (const { event, known } of before) {
	for (const listener of emitter.listeners(event).filter(candidate => !known.includes(candidate))) {
		emitter.off(event, listener as () => void);
	}
}
