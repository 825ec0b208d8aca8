// `npm run dev`: prepares the development database, then starts the server and the app.
import { getPorts } from './ports.js';
import {
    buildServerCommand,
    runPythonModule,
    startProcesses,
    waitUntilListening,
} from './processes.mjs';

const locale = Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ko') ? 'ko' : 'en';
const ports = getPorts();

console.log('Preparing the development database…');
runPythonModule('dev', 'prepare', '--locale', locale);

startProcesses([
    buildServerCommand('api', 'api --reload'),
    buildServerCommand('worker', 'worker'),
    buildServerCommand('beat', 'beat'),
    buildServerCommand('providers', 'providers'),
    buildServerCommand('mail', 'mail'),
    { name: 'metro', command: 'exec react-native start --no-interactive' },
    { name: 'preview', command: 'exec vite' },
]);

await Promise.all(Object.values(ports).map(waitUntilListening));
console.log(`\nHayani is running.\n  Preview: http://127.0.0.1:${ports.preview}`);
console.log(`  API:     http://127.0.0.1:${ports.api}\n`);
