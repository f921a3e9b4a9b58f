import { getPriority, setPriority } from 'node:os';

// Set before any library starts its threads, which inherit it, as ffmpeg does.
setPriority(Math.min(19, getPriority() + Number(process.argv[2])));
// A child that outlived a killed worker would go on using the CPU for nobody.
process.once('disconnect', () => process.exit());
// A terminal sends Ctrl-C to the children too, but it is the parent that decides how a job ends.
process.on('SIGINT', () => undefined);
