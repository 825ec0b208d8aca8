// Steps on the résumé screens. The PDFs in e2e/files/ are model-written, and their people are fictional.
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { expect, test } = require('@playwright/test');

const getFilePath = fileName => path.resolve(__dirname, '../files', fileName);

/** Writes a file of byteCount bytes that starts with header, and returns its path. */
function createFile(fileName, { header = '%PDF-1.7', byteCount = 1024 } = {}) {
    const filePath = test.info().outputPath(fileName);
    writeFileSync(filePath, header.padEnd(byteCount));
    return filePath;
}

async function openResumeSection(app, account) {
    await app.launch(account);
    await app.pressControl('Résumé', 'tab');
}

/** Starts on the empty Résumé section, saves a complete résumé and ends on that section again. */
async function writeMinimalResume(app, { name }) {
    await app.pressControl(/^Profile/);
    await app.fillField('Name', name);
    await app.fillField('Phone', '010-0555-1234');
    await app.pressControl('Done');
    await app.pressControl('New graduate', 'switch');
    await app.pressControl('Save');
    await app.expectText('Ready to apply');
}

function uploadResume(app, file) {
    return app.pickFiles(app.t('resume:fill.uploadPdf'), file);
}

async function submitNotes(app, text) {
    await app.pressControl(app.t('resume:fill.fromNotes'));
    await app.fillField(app.t('resume:notes.label'), text);
    await app.pressControl(app.t('resume:notes.submit'));
}

function waitForReview(app) {
    return expect(app.getControl(app.t('resume:review.nextLabel'))).toBeVisible();
}

module.exports = {
    createFile,
    getFilePath,
    openResumeSection,
    submitNotes,
    uploadResume,
    waitForReview,
    writeMinimalResume,
};
