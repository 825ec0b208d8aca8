// `npm run bundle`: builds both release bundles and compiles them to Hermes bytecode in build/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function runCommand(command, commandArguments) {
    execFileSync(command, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Throws if the bundle includes a module from dev/, the only home of test logins. */
function assertNoDevelopmentModules(sourceMapPath) {
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    const modulePaths = sources.map(source => relative('.', source));
    if (!modulePaths.includes('index.js')) {
        throw new Error(`The sources of ${sourceMapPath} do not include index.js`);
    }
    const developmentPaths = modulePaths.filter(path => path.startsWith('dev/'));
    if (developmentPaths.length > 0) {
        throw new Error(`The release bundle includes ${developmentPaths.join(', ')}`);
    }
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
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=build/${platform}`,
    ]);
    assertNoDevelopmentModules(`${bundlePath}.map`);
    runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
    console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}
