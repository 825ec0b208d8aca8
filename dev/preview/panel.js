// The development controls beside the phone frame.
import { CONTROL_OPTIONS, controls } from '../controls';
import { shareControlsBetweenFrames } from './sharedControls';
import { secureStorage } from './standIns/secureStorage';

async function restartSignedOut() {
    await secureStorage.deleteSecret();
    document.querySelector('iframe').contentWindow.location.reload();
}

function createControl(name, options) {
    const select = document.createElement('select');
    select.append(...options.map(option => new Option(option)));
    select.value = controls.getValues()[name];
    select.addEventListener('change', () => {
        controls.setValues({ [name]: select.value });
        if (name === 'testLogin') {
            restartSignedOut();
        }
    });
    const label = document.createElement('label');
    label.append(name.replace(/[A-Z]/g, ' $&').toLowerCase(), select);
    return label;
}

shareControlsBetweenFrames();
for (const [name, options] of Object.entries(CONTROL_OPTIONS)) {
    document.getElementById('controls').append(createControl(name, options));
}
