const { format } = require('node:util');

// A React warning or an error log fails the test that caused it. A test that expects one replaces
// the implementation with its own spy.
let messages;

beforeEach(() => {
	messages = [];
	for (const method of ['error', 'warn']) {
		jest.spyOn(console, method).mockImplementation((...args) => messages.push(format(...args)));
	}
});

afterEach(() => {
	if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
