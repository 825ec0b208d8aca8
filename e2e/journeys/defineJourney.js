const { test } = require('../support/fixtures');
const { recordSystemRequests } = require('../support/systemRequests');

const LOCALES = ['ko-KR', 'en-GB'];

/**
 * Runs runJourney({app, accounts}) once per language. A journey is one session of one user, who
 * acts only through the interface. Other parties act through the API.
 */
function defineJourney(title, runJourney) {
    for (const locale of LOCALES) {
        test.describe(locale, () => {
            test.use({ locale });
            test(title, async ({ app, accounts }) => {
                await recordSystemRequests(app);
                await runJourney({ app, accounts });
            });
        });
    }
}

module.exports = { defineJourney };
