/** Returns [key, text] for each message. Keys are dotted and have no plural suffix. */
export function listMessages(messages, prefix = '') {
    return Object.entries(messages).flatMap(([name, value]) =>
        typeof value === 'string'
            ? [[prefix + name.replace(/_(one|other)$/, ''), value]]
            : listMessages(value, `${prefix}${name}.`),
    );
}

export function listKeys(messages) {
    return [...new Set(listMessages(messages).map(([key]) => key))];
}
