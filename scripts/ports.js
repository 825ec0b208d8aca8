// Ports of the development stack. server/dev/environment.py uses the same offsets.
const { existsSync } = require('node:fs');

if (existsSync('server/.env')) {
    process.loadEnvFile('server/.env');
}

function getPorts(offset = 0) {
    const basePort = Number(process.env.BASE_PORT ?? 8000) + offset;
    return { api: basePort, providers: basePort + 1, preview: basePort + 5 };
}

module.exports = { getPorts };
