import { controls } from '../controls';

const STORAGE_KEY = 'devControls';

/** Keeps the panel's and the app frame's controls equal. Each browser tab has its own. */
export function shareControlsBetweenFrames() {
    const loadValues = () => controls.setValues(JSON.parse(sessionStorage.getItem(STORAGE_KEY)));
    loadValues();
    window.addEventListener('storage', event => event.key === STORAGE_KEY && loadValues());
    controls.subscribe(values => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(values)));
}
