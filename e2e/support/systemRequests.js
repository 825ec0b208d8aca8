// The preview represents the phone's browser by window.open, and its dialler and share sheet by alert.
const { expect } = require('@playwright/test');

/** Records those calls instead of performing them. Call it before app.launch. */
function recordSystemRequests(app) {
    return app.page.addInitScript(() => {
        const recordRequest = text => {
            window.latestSystemRequest = text;
        };
        Object.assign(window, {
            latestSystemRequest: '',
            alert: recordRequest,
            open: recordRequest,
        });
    });
}

/** Expects that the latest opened URL, dialled number or shared message contains text. */
function expectSystemRequest(app, text) {
    return expect.poll(() => app.page.evaluate(() => window.latestSystemRequest)).toContain(text);
}

module.exports = { expectSystemRequest, recordSystemRequests };
