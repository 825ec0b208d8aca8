const { test: appTest } = require('../support/fixtures');

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const CACHE_WRITE_INTERVAL_MS = 1000;
const SETTLE_INTERVAL_MS = 450;

/** Returns a function that resolves once page has had no request activity for one interval. */
function trackRequests(page) {
    const pendingRequests = new Set();
    let lastActivityTime = 0;
    page.on('request', request => pendingRequests.add(request));
    page.on('framenavigated', () => pendingRequests.clear());
    for (const eventName of ['requestfinished', 'requestfailed']) {
        page.on(eventName, request => {
            pendingRequests.delete(request);
            lastActivityTime = Date.now();
        });
    }
    return async function waitUntilSettled({ allowsPending = false } = {}) {
        do {
            await page.evaluate(
                () => new Promise(resolve => requestIdleCallback(resolve, { timeout: 5000 })),
            );
            await page.waitForTimeout(SETTLE_INTERVAL_MS);
        } while (
            (pendingRequests.size > 0 && !allowsPending) ||
            Date.now() - lastActivityTime < SETTLE_INTERVAL_MS
        );
    };
}

const test = appTest.extend({
    waitUntilSettled: ({ page }, provide) => provide(trackRequests(page)),
    async app({ app, context, page }, provide) {
        const devTools = await context.newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
        await provide(app);
    },
});

async function applyDisplay(page, { colorScheme, viewport, textScale }) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    // Decorative text, such as icons and book covers, does not scale on a phone.
    await page.addStyleTag({
        content: `body { text-size-adjust: ${
            textScale * 100
        }% } [aria-hidden=true] { text-size-adjust: 100% }`,
    });
}

function interceptRequests(page, pathPattern, handleRoute) {
    return page.route(url => pathPattern.test(url.pathname.replace(/^\/api/, '')), handleRoute);
}

/** Returns a state in which changes are merged into the responses from pathPattern. */
const overrideResponse = (pathPattern, changes) => ({
    arrange: ({ app }) =>
        interceptRequests(app.page, pathPattern, async route => {
            const body = await (await route.fetch()).json();
            await route.fulfill({ json: { ...body, ...changes } });
        }),
});

/** Shortens the first page, so that the list's footer is in view, and never answers the second. */
async function withholdSecondPage(route) {
    if (!new URL(route.request().url()).searchParams.has('cursor')) {
        const { items } = await (await route.fetch()).json();
        await route.fulfill({ json: { items: items.slice(0, 2), nextCursor: 'second-page' } });
    }
}

async function withholdMutations(route) {
    if (route.request().method() === 'GET') {
        await route.fallback();
    }
}

function buildRequestStates({ requestPath, emptyResponse }) {
    if (!requestPath) {
        return {};
    }
    const respondWith =
        handleRoute =>
        ({ app }) =>
            interceptRequests(app.page, requestPath, handleRoute);
    return {
        loading: { arrange: respondWith(() => {}), allowsPending: true },
        error: {
            arrange: respondWith(route =>
                route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
            ),
        },
        offline: {
            async act({ app, reopen }) {
                await app.setControls({ network: 'offline' });
                await app.page.waitForTimeout(CACHE_WRITE_INTERVAL_MS);
                await app.restart();
                await reopen();
            },
        },
        ...(emptyResponse && {
            empty: { arrange: respondWith(route => route.fulfill({ json: emptyResponse })) },
        }),
        ...(emptyResponse === EMPTY_PAGE && {
            'next-page': { arrange: respondWith(withholdSecondPage), allowsPending: true },
        }),
    };
}

function buildSubmittingState(submit) {
    return {
        async act(context) {
            await interceptRequests(context.app.page, /./, withholdMutations);
            await submit(context);
        },
        allowsPending: true,
    };
}

/**
 * Captures build/screenshots/<variant>/<name>-<state>.png. name is `<area>-<screen>`.
 *
 * account: a test login, null for signed out, or accounts => account.
 * open: reaches the screen, which is then captured as the state `main`.
 * requestPath: matches the screen's API path, and adds the states loading, error and offline.
 * emptyResponse: a body for requestPath that adds the state empty. EMPTY_PAGE also adds next-page.
 * submit: starts the main action, and adds the state submitting. No request reaches the server.
 * states: more states by name. Each is a function that acts on the open screen, or an object with
 *   any of account, controls, arrange (runs before launch), act and allowsPending.
 * Every callback receives {app, account, accounts}.
 */
function defineScreen(
    name,
    { account: screenAccount = 'seeker', open, submit, states, ...requestOptions },
) {
    const allStates = {
        main: {},
        ...buildRequestStates(requestOptions),
        ...(submit && { submitting: buildSubmittingState(submit) }),
        ...states,
    };
    for (const [stateName, definition] of Object.entries(allStates)) {
        const state = typeof definition === 'function' ? { act: definition } : definition;
        const { account: login = screenAccount, controls, arrange, act, allowsPending } = state;

        test(
            `${name}-${stateName}`,
            { tag: stateName === 'main' ? '@main' : [] },
            async ({ app, accounts, waitUntilSettled }, { project }) => {
                const account =
                    login &&
                    (await (typeof login === 'string' ? accounts.signIn(login) : login(accounts)));
                const context = { app, account, accounts, reopen: () => open?.(context) };
                await arrange?.(context);
                await app.launch(account, controls);
                await open?.(context);
                if (act) {
                    await waitUntilSettled({ allowsPending });
                    await act(context);
                }
                for (const variant of project.metadata.variants) {
                    await applyDisplay(app.page, variant);
                    await waitUntilSettled({ allowsPending });
                    await app.page.screenshot({
                        path: `build/screenshots/${variant.name}/${name}-${stateName}.png`,
                    });
                }
            },
        );
    }
}

const EMPTY_PAGE = { items: [], nextCursor: null };

module.exports = { defineScreen, EMPTY_PAGE, interceptRequests, overrideResponse };
