import * as en from '../locales/en';
import * as ko from '../locales/ko';
import { listKeys, listMessages } from './support/messages';

/** Returns a `<key>: <placeholder name>` string for each placeholder of each message. */
function listPlaceholders(messages) {
    return listMessages(messages).flatMap(([key, text]) =>
        [...text.matchAll(/{{(\w+)/g)].map(([, name]) => `${key}: ${name}`),
    );
}

test('both languages have the same namespaces', () => {
    expect(Object.keys(ko)).toEqual(Object.keys(en));
});

describe.each(Object.keys(en))('%s', namespace => {
    test('has the same keys in both languages', () => {
        expect(new Set(listKeys(ko[namespace]))).toEqual(new Set(listKeys(en[namespace])));
    });

    test('has the same placeholders in both languages', () => {
        expect(new Set(listPlaceholders(ko[namespace]))).toEqual(
            new Set(listPlaceholders(en[namespace])),
        );
    });
});
