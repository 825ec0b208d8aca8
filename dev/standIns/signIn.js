// Replaces the providers' SDKs. The credentials come from the mock providers in server/dev/.
import axios from 'axios';
import { ENUMS } from '../../src/services/generated/schemas';
import { controls } from '../controls';

function createSignInStandIn(authorizeUrl) {
    return {
        async signIn({ nonce }) {
            const { signInResult, testLogin } = controls.getValues();
            switch (signInResult) {
                case 'cancel':
                    return null;
                case 'failure':
                    throw new Error('The signInResult control is set to failure');
                case 'pending':
                    return new Promise(() => {});
                default: {
                    const { data } = await axios.post(authorizeUrl, { subject: testLogin, nonce });
                    return { ...data, nonce };
                }
            }
        },
    };
}

export function createSignInStandIns(providersUrl, providers = ENUMS.Provider) {
    return Object.fromEntries(
        providers.map(provider => [
            provider,
            createSignInStandIn(`${providersUrl}/${provider}/authorize`),
        ]),
    );
}
