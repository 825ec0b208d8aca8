/** Returns tokens, or throws if the SDK reported success but left one of them empty. */
export function requireTokens(tokens) {
    const emptyName = Object.keys(tokens).find(name => !tokens[name]);
    if (emptyName) {
        throw new Error(`The sign-in SDK returned no ${emptyName}`);
    }
    return tokens;
}
