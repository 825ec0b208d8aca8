const { expect } = require('@playwright/test');

// In an ARIA snapshot, a quoted name follows the role of each named control.
const UNNAMED_CONTROL_PATTERN =
    /^\s*- (button|checkbox|link|radio|searchbox|slider|switch|tab|textbox)\b(?! ["/]).*/gm;

async function expectNamedControls(page) {
    const snapshot = await page.locator('body').ariaSnapshot();
    expect(
        snapshot.match(UNNAMED_CONTROL_PATTERN),
        'Controls without an accessible name',
    ).toBeNull();
}

module.exports = { expectNamedControls };
