/** Lower-cases text and removes its whitespace, because Korean word spacing varies by writer. */
export function compactText(text) {
    return text.normalize('NFC').toLowerCase().replace(/\s/g, '');
}

/** Returns the length that the server's minLength and maxLength constraints measure. */
export function countCodePoints(text) {
    return Array.from(text.normalize('NFC').trim()).length;
}
