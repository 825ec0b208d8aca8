// Starts the server's Python commands and groups of long-running processes.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import concurrently from 'concurrently';

const PYTHON_PATH = '.venv/bin/python';
const POLL_INTERVAL_MS = 300;

/** Runs a Python module in server/ and returns its output. Exits if the module fails. */
export function runPythonModule(...moduleArguments) {
    if (!existsSync(`server/${PYTHON_PATH}`)) {
        console.error("server/.venv does not exist. Install the server's packages; see README.md.");
        process.exit(1);
    }
    const result = spawnSync(PYTHON_PATH, ['-m', ...moduleArguments], {
        cwd: 'server',
        encoding: 'utf8',
        maxBuffer: Infinity,
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    if (result.status !== 0) {
        process.exit(1);
    }
    return result.stdout;
}

export function buildServerCommand(name, commandArguments) {
    return { name, command: `exec ${PYTHON_PATH} -u -m dev ${commandArguments}`, cwd: 'server' };
}

/** Runs commands until one fails or the user interrupts them. */
export function startProcesses(commands) {
    const options = { prefix: 'name', killOthersOn: ['failure'], killTimeout: 10000 };
    concurrently(commands, options).result.then(
        () => process.exit(0),
        () => process.exit(1),
    );
}

export async function waitUntilListening(port) {
    while (!(await fetch(`http://127.0.0.1:${port}`).catch(() => null))) {
        await delay(POLL_INTERVAL_MS);
    }
}
