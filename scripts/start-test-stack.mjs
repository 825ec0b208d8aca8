// Serves the built preview and a server with a newly seeded database, for Playwright.
// Usage: node scripts/start-test-stack.mjs NAME LOCALE PORT_OFFSET
import { getPorts } from './ports.js';
import { buildServerCommand, runPythonModule, startProcesses } from './processes.mjs';

const [name, locale, portOffset] = process.argv.slice(2);
process.env.BASE_PORT = getPorts(Number(portOffset)).api;

runPythonModule('dev', '--isolate', name, 'prepare', '--locale', locale);
startProcesses([
    ...['api', 'worker', 'providers', 'mail'].map(command =>
        buildServerCommand(command, `--isolate ${name} ${command}`),
    ),
    // Several stacks serve the same build on different ports, which Vite's lock would refuse.
    { name: 'preview', command: 'exec node_modules/.bin/vite preview --bypass-lock' },
]);
