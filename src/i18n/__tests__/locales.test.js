import * as en from '../locales/en';
import * as ko from '../locales/ko';

function listKeys(messages, prefix = '') {
    return Object.entries(messages).flatMap(([key, value]) =>
        typeof value === 'string'
            ? prefix + key.replace(/_(one|other)$/, '')
            : listKeys(value, `${prefix}${key}.`),
    );
}

test.each(Object.keys(en))('%s has the same keys in both languages', namespace => {
    expect(new Set(listKeys(ko[namespace]))).toEqual(new Set(listKeys(en[namespace])));
});
