// `npm run generate:api`: writes server/openapi.json and src/services/generated/.
// With --check it restores the previous files and fails if any of them was stale.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import ts from 'typescript';
import { runPythonModule } from './processes.mjs';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/services/generated';
const HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`. Do not edit.\n`;
const CONSTRAINT_KEYWORDS = [
    'minLength',
    'maxLength',
    'pattern',
    'minimum',
    'maximum',
    'minItems',
    'maxItems',
];

const previousContents = new Map();

function writeIfChanged(path, content) {
    const previousContent = existsSync(path) ? readFileSync(path, 'utf8') : '';
    if (content !== previousContent) {
        previousContents.set(path, previousContent);
        writeFileSync(path, content);
    }
}

/** Applies transform to each value of object and drops undefined results. */
function mapDefinedValues(object, transform) {
    const entries = Object.entries(object ?? {})
        .map(([key, value]) => [key, transform(value, key)])
        .filter(([, value]) => value !== undefined);
    return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function extractFieldConstraints(property) {
    // A nullable field has the form anyOf: [schema, null].
    return mapDefinedValues(property.anyOf?.[0] ?? property, (value, keyword) =>
        CONSTRAINT_KEYWORDS.includes(keyword) ? value : undefined,
    );
}

function renderSchemaModule(schemas) {
    const constants = {
        ENUMS: mapDefinedValues(schemas, schema => schema.enum),
        CONSTRAINTS: mapDefinedValues(schemas, schema =>
            mapDefinedValues(schema.properties, extractFieldConstraints),
        ),
    };
    return Object.entries(constants)
        .map(([name, value]) => `export const ${name} = ${JSON.stringify(value, null, 4)};\n`)
        .join('');
}

const openApiText = runPythonModule('hayani.openapi');
writeIfChanged(OPENAPI_PATH, openApiText);

// The generator emits TypeScript, which is split into JavaScript and declarations for JSDoc.
const source = await generateEndpoints({
    schemaFile: OPENAPI_PATH,
    apiFile: '../api.service',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    hooks: { queries: true, lazyQueries: false, mutations: true },
    tag: true,
    encodePathParams: true,
});
const compilerOptions = { target: 'esnext', module: 'esnext' };
const outputs = {
    'endpoints.js': ts.transpileModule(source, { compilerOptions }).outputText,
    'types.d.ts': ts
        .createSourceFile('api.ts', source, ts.ScriptTarget.Latest, true)
        .statements.filter(ts.isTypeAliasDeclaration)
        .map(node => `${node.getText()}\n`)
        .join(''),
    'schemas.js': renderSchemaModule(JSON.parse(openApiText).components.schemas),
};
for (const [fileName, content] of Object.entries(outputs)) {
    writeIfChanged(`${OUTPUT_DIRECTORY}/${fileName}`, HEADER + content);
}

if (process.argv.includes('--check')) {
    for (const [path, content] of previousContents) {
        writeFileSync(path, content);
        console.error(`${path} is stale. Run \`npm run generate:api\`.`);
        process.exitCode = 1;
    }
}
