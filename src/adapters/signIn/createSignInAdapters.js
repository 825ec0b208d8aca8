import { createAppleAdapter } from './apple';
import { createGoogleAdapter } from './google';
import { createKakaoAdapter } from './kakao';
import { createNaverAdapter } from './naver';

/**
 * @typedef {import('../../services/generated/types').ProviderCredential} ProviderCredential
 * @typedef {object} SignInAdapter
 * @property {(options: {nonce: string}) => Promise<ProviderCredential | null>} signIn
 *     Resolves to null if the user cancels.
 * @property {() => Promise<unknown>} [signOut] Clears the tokens that the SDK stores.
 * @property {() => Promise<unknown>} [revokeAccess] Present where the server cannot revoke.
 * @property {import('react').ComponentType} [NativeButton] The system's own sign-in button.
 */

const ADAPTER_FACTORIES = {
    kakao: createKakaoAdapter,
    naver: createNaverAdapter,
    google: createGoogleAdapter,
    apple: createAppleAdapter,
};

// An SDK without keys crashes or never settles, so it is not called at all.
function createDisabledAdapter(provider) {
    return {
        async signIn() {
            throw new Error(`The keys of provider=${provider} are not set in .env`);
        },
    };
}

/** @returns {Record<string, SignInAdapter>} */
export function createSignInAdapters({ signInKeys }) {
    return Object.fromEntries(
        Object.entries(ADAPTER_FACTORIES).map(([provider, createAdapter]) => {
            const keys = signInKeys[provider];
            return [provider, keys ? createAdapter(keys) : createDisabledAdapter(provider)];
        }),
    );
}
