const { readdirSync } = require('node:fs');
const path = require('node:path');
const { createInstance } = require('i18next');

/** Returns the app's t function for language, so that one script drives both languages. */
function createTranslator(language) {
    const directory = path.resolve(__dirname, '../../src/i18n/locales', language);
    const namespaces = readdirSync(directory)
        .filter(fileName => fileName.endsWith('.json'))
        .map(fileName => [path.parse(fileName).name, require(path.join(directory, fileName))]);
    const i18n = createInstance();
    i18n.init({
        lng: language,
        resources: { [language]: Object.fromEntries(namespaces) },
        defaultNS: 'common',
        initAsync: false,
        interpolation: { escapeValue: false },
    });
    return i18n.t;
}

module.exports = { createTranslator };
