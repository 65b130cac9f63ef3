// Preloaded into each child server, so that an interrupted test run leaves no process behind.
process.once('disconnect', () => process.exit(1));
