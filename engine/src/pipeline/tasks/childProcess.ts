// A child that outlived a killed worker would go on using the CPU for nobody.
process.once('disconnect', () => process.exit());
// A terminal sends Ctrl-C to the children too, but it is the parent that decides how a job ends.
process.on('SIGINT', () => undefined);
