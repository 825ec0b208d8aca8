// Replaces the providers' SDKs. The credentials come from the mock providers in server/dev/.
import axios from 'axios';
import { controls } from '../controls';

export function createSignInStandIns(providersUrl) {
    return {
        google: {
            async signIn() {
                const subject = controls.getValues().testLogin;
                return (await axios.post(`${providersUrl}/google/authorize`, { subject })).data;
            },
        },
    };
}
