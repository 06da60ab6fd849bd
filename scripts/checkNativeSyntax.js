// Parses the Swift and Kotlin in modules/ with tree-sitter. This finds syntax errors only: it does
// not resolve names or check types.
const fs = require('node:fs');
const path = require('node:path');

const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

const MODULES_DIRECTORY = path.join(__dirname, '..', 'modules');
const LANGUAGES_BY_EXTENSION = { '.swift': 'swift', '.kt': 'kotlin' };

// The parser recovers from an absent token, such as a closing brace, by inserting an empty node.
function findInvalidNodes(node) {
	const isMissingToken = node.isLeaf() && node.text() === '';
	if (node.kind() === 'ERROR' || isMissingToken) return [node];
	return node.children().flatMap(findInvalidNodes);
}

function findSyntaxErrors(relativePath) {
	const language = LANGUAGES_BY_EXTENSION[path.extname(relativePath)];
	const source = fs.readFileSync(path.join(MODULES_DIRECTORY, relativePath), 'utf8');
	return findInvalidNodes(parse(language, source).root()).map((node) => {
		const { line, column } = node.range().start;
		const detail = node.text() ? `near ${node.text().split('\n')[0]}` : `missing ${node.kind()}`;
		return `modules/${relativePath}:${line + 1}:${column + 1}: syntax error, ${detail}`;
	});
}

registerDynamicLanguage({ kotlin, swift });

const sourcePaths = fs
	.readdirSync(MODULES_DIRECTORY, { recursive: true })
	.filter((relativePath) => path.extname(relativePath) in LANGUAGES_BY_EXTENSION);
const errors = sourcePaths.flatMap(findSyntaxErrors);
if (sourcePaths.length === 0) errors.push('modules/ contains no Swift or Kotlin file.');

if (errors.length > 0) {
	console.error(errors.join('\n'));
	process.exitCode = 1;
} else {
	console.log(`${sourcePaths.length} Swift and Kotlin files parse without errors.`);
}
