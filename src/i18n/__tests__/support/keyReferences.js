// Finds the translation keys that a source file passes to t() and i18n.t().
import { parseSync, traverse } from '@babel/core';

const PARSER_OPTIONS = { babelrc: false, configFile: false, parserOpts: { plugins: ['jsx'] } };

/** Returns the keys that node can evaluate to. `*` stands for an interpolated expression. */
function listPossibleKeys(node) {
    switch (node.type) {
        case 'StringLiteral':
            return [node.value];
        case 'TemplateLiteral':
            return [node.quasis.map(quasi => quasi.value.cooked).join('*')];
        case 'ConditionalExpression':
            return [node.consequent, node.alternate].flatMap(listPossibleKeys);
        case 'ArrayExpression':
            return node.elements.flatMap(listPossibleKeys);
        default:
            return [];
    }
}

function hasOption(optionsNode, name) {
    return optionsNode?.properties?.some(property => property.key?.name === name);
}

function listCallReferences({ node, scope }) {
    const [keyNode, optionsNode] = node.arguments;
    // The arguments of the useTranslation call that declares t. i18n.t has no binding.
    const [namespaceNode, hookOptionsNode] =
        scope.getBinding(node.callee.name)?.path.node.init?.arguments ?? [];
    const namespace = hasOption(optionsNode, 'ns') ? '*' : namespaceNode?.value ?? 'common';
    const prefix = hasOption(hookOptionsNode, 'keyPrefix') ? '*.' : '';
    return listPossibleKeys(keyNode).map(key =>
        key.includes(':') ? key : `${namespace}:${prefix}${key}`,
    );
}

/** Returns references such as `career:jobs.title` and `career:JobType.*`. */
export function findKeyReferences(source) {
    const references = [];
    traverse(parseSync(source, PARSER_OPTIONS), {
        CallExpression(callPath) {
            const callee = callPath.get('callee');
            if (callee.isIdentifier({ name: 't' }) || callee.matchesPattern('i18n.t')) {
                references.push(...listCallReferences(callPath));
            }
        },
    });
    return references;
}
