/** Logs only the name and message of error, because an HTTP error object holds tokens. */
export function logError(context, error) {
    // eslint-disable-next-line no-console
    console.warn(`${context}: ${error?.name}: ${error?.message}`);
}
