const USAGE = 'Usage: npm run district -- <create|preview> [--help]';

// Imported on demand, so that `preview` never loads Firebase.
async function runCommand([command, ...args]: string[]): Promise<void> {
  if (command === 'create') return (await import('./create')).runCreateCommand(args);
  if (command === 'preview') return (await import('./preview')).runPreviewCommand(args);
  throw new Error(USAGE);
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
