// The development controls beside the phone frame.
import { CONTROL_OPTIONS, controls } from '../controls';
import { SAMPLE_PUSH_MESSAGES } from '../standIns/pushGateway';
import { shareControlsBetweenFrames } from './sharedControls';
import { secureStorage } from './standIns/secureStorage';

const getAppWindow = () => document.querySelector('iframe').contentWindow;

async function restartSignedOut() {
    await secureStorage.deleteSecret();
    getAppWindow().location.reload();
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

function createPushButton(label, message) {
    const button = document.createElement('button');
    button.type = 'button';
    button.textContent = label;
    button.addEventListener('click', () =>
        getAppWindow().preview.adapters.pushGateway.emitMessage(message),
    );
    return button;
}

shareControlsBetweenFrames();
const form = document.getElementById('controls');
for (const [name, options] of Object.entries(CONTROL_OPTIONS)) {
    form.append(createControl(name, options));
}
for (const [label, message] of Object.entries(SAMPLE_PUSH_MESSAGES)) {
    form.append(createPushButton(label, message));
}
