// `npm run bundle`: builds both release bundles and compiles them to Hermes bytecode in build/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function runCommand(command, commandArguments) {
    execFileSync(command, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

mkdirSync('build', { recursive: true });
for (const platform of ['android', 'ios']) {
    const bundlePath = `build/${platform}.js`;
    const bytecodePath = `build/${platform}.hbc`;
    runCommand('react-native', [
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--assets-dest=build/${platform}`,
    ]);
    runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
    console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}
