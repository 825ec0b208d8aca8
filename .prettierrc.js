module.exports = {
    arrowParens: 'avoid',
    printWidth: 100,
    singleQuote: true,
    tabWidth: 4,
    trailingComma: 'all',
};
