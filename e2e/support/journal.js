// Arranges and inspects journal state through the real API, and draws test photos.
const { randomUUID } = require('node:crypto');

function uploadRecords(account, contents) {
    const mutations = contents.map(content => ({
        mutationId: randomUUID(),
        recordId: randomUUID(),
        base: null,
        content,
    }));
    return account.callApi('POST', '/journal/sync', { sinceRevision: 0, mutations });
}

async function fetchContents(account) {
    const { records } = await uploadRecords(account, []);
    return records.map(record => record.content).filter(Boolean);
}

/** Resolves to a Playwright file payload of a 2,400 × 1,800 JPEG. */
async function drawPhoto(page, color) {
    const dataUrl = await page.evaluate(skyColor => {
        const canvas = Object.assign(document.createElement('canvas'), {
            width: 2400,
            height: 1800,
        });
        const context = canvas.getContext('2d');
        context.fillStyle = skyColor;
        context.fillRect(0, 0, 2400, 1800);
        context.fillStyle = 'ivory';
        context.arc(1400, 700, 300, 0, 2 * Math.PI);
        context.fill();
        return canvas.toDataURL('image/jpeg');
    }, color);
    const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
    return { name: `${color}.jpg`, mimeType: 'image/jpeg', buffer };
}

async function addTwoPhotos(app) {
    const photos = [await drawPhoto(app.page, 'peachpuff'), await drawPhoto(app.page, 'skyblue')];
    await app.pickFiles(app.t('me:photos.add'), photos);
    await app.getControl(app.t('me:photos.remove', { number: 2 })).waitFor();
}

module.exports = { addTwoPhotos, fetchContents, uploadRecords };
