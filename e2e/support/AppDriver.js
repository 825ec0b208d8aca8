const { expect } = require('@playwright/test');
const { createTranslator } = require('./translations');

/** Operates the app in one browser page, which represents one phone. */
class AppDriver {
    constructor(page, language = 'en') {
        this.page = page;
        this.t = createTranslator(language);
    }

    /** Starts the app, signed in as account if one is given. controls are those of dev/controls.js. */
    async launch(account, controls = {}) {
        await this.page.addInitScript(
            initial => {
                if (sessionStorage.getItem('devControls') === null) {
                    sessionStorage.setItem('devControls', JSON.stringify(initial.controls));
                    sessionStorage.setItem('sessionSecret', JSON.stringify(initial.credentials));
                }
            },
            { controls, credentials: account?.credentials ?? null },
        );
        await this.restart();
    }

    /** Ends the process and starts it again. Stored data and controls remain. */
    async restart() {
        await this.page.goto('/app.html');
        await this.page.waitForFunction(() => window.preview?.navigationRef.isReady());
    }

    setControls(values) {
        return this.page.evaluate(changes => window.preview.controls.setValues(changes), values);
    }

    openScreen(name, params) {
        return this.page.evaluate(
            route => window.preview.navigationRef.navigate(...route),
            [name, params, { pop: true }],
        );
    }

    openSection(tabName, section) {
        return this.openScreen('Tabs', { screen: tabName, params: { section } });
    }

    /** A string name must match exactly; use a regular expression for part of a name. */
    getControl(name, role = 'button') {
        return this.page.getByRole(role, { name, exact: true });
    }

    /** A row's name joins all its texts, so text can be any part of it. */
    getRow(text, role = 'button') {
        return this.page.getByRole(role, { name: text }).first();
    }

    getText(text) {
        return this.page.getByText(text, { exact: true }).filter({ visible: true });
    }

    /** Presses the first matching control of the open sheet, or else of the screen. */
    async pressControl(name, role = 'button') {
        const controls = this.getControl(name, role);
        await controls.first().waitFor();
        const sheetControls = this.page.getByRole('dialog').locator(controls);
        await ((await sheetControls.count()) > 0 ? sheetControls : controls).first().click();
    }

    pressRow(text, role = 'button') {
        return this.getRow(text, role).click();
    }

    /** Presses a control of the open sheet and waits until the sheet has closed. */
    async submitSheet(name, role = 'button') {
        const sheet = this.page.getByRole('dialog').filter({ has: this.getControl(name, role) });
        await sheet.locator(this.getControl(name, role)).click();
        await sheet.waitFor({ state: 'detached' });
    }

    goBack() {
        return this.pressControl(this.t('actions.back'));
    }

    /** A headless page never becomes hidden, so AppState needs this event to report "active". */
    returnToForeground() {
        return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    }

    fillField(label, text) {
        return this.getControl(label, 'textbox')
            .or(this.getControl(label, 'searchbox'))
            .last()
            .fill(text);
    }

    /** Sets a DateTimeField to a YYYY-MM-DD or HH:mm value. */
    async pickDateTime(label, value) {
        await this.page
            .getByRole('button', { name: `${label}, ` })
            .last()
            .click();
        const picker = this.page.getByLabel('System picker');
        await picker.fill(value);
        await picker.press('Enter');
    }

    /** Presses a control that opens a picker, and picks files (paths or Playwright file payloads). */
    async pickFiles(controlName, files) {
        const [fileChooser] = await Promise.all([
            this.page.waitForEvent('filechooser'),
            this.pressControl(controlName),
        ]);
        await fileChooser.setFiles(files);
    }

    expectText(text) {
        return expect(this.getText(text).first()).toBeVisible();
    }

    /** Expects a row with text that also contains detail. */
    expectRow(text, detail = '') {
        return expect(this.getRow(text)).toContainText(detail);
    }

    expectNoRow(text) {
        return expect(this.getRow(text)).toBeHidden();
    }
}

module.exports = { AppDriver };
