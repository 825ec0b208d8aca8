// Builders of the callbacks that defineScreen accepts.

/** Presses the control whose label has the translation key. */
function pressLabel(key, role) {
    return ({ app }) => app.pressControl(app.t(key), role);
}

function fillLabel(key, text) {
    return ({ app }) => app.fillField(app.t(key), text);
}

function runInOrder(...actions) {
    return async context => {
        for (const action of actions) {
            await action(context);
        }
    };
}

/** Scrolls only the nearest scroll view; scrollIntoView would also move the app's root. */
function scrollToTop(element) {
    let scrollView = element;
    while (getComputedStyle(scrollView).overflowY !== 'auto') {
        scrollView = scrollView.parentElement;
    }
    const offset = element.getBoundingClientRect().top - scrollView.getBoundingClientRect().top;
    scrollView.scrollTop += offset - 24;
}

function scrollToText(key) {
    return ({ app }) => app.getText(app.t(key)).last().evaluate(scrollToTop);
}

/** Opens routeName with the id of the first item at listPath as the parameter idName. */
function openFirstItem(routeName, idName, listPath) {
    return async ({ app, account }) => {
        const [item] = (await account.callApi('GET', listPath)).items;
        await app.openScreen(routeName, { [idName]: item.id });
    };
}

module.exports = { fillLabel, openFirstItem, pressLabel, runInOrder, scrollToText, scrollToTop };
