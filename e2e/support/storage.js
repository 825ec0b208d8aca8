const { expect } = require('@playwright/test');

/** The disk cache is written after the screen renders, so an offline restart must wait for it. */
async function waitUntilStored(app, text) {
    const readStoredText = () =>
        app.page.evaluate(async () => {
            const { storage } = window.preview.adapters;
            return Object.values(await storage.getMany(await storage.getAllKeys())).join();
        });
    await expect.poll(readStoredText).toContain(text);
}

async function listStoredKeys(app, userId) {
    const keys = await app.page.evaluate(() => window.preview.adapters.storage.getAllKeys());
    return keys.filter(key => key.includes(userId));
}

module.exports = { listStoredKeys, waitUntilStored };
