/** Opens the browser's file chooser. Resolves to the chosen File objects, or none on cancellation. */
export function chooseFiles({ accept, multiple = false }) {
    return new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), {
            type: 'file',
            accept,
            multiple,
        });
        input.addEventListener('change', () => resolve([...input.files]));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

export function describeFile(file) {
    return { uri: URL.createObjectURL(file), name: file.name, type: file.type };
}
