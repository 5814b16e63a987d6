const printWarning = console.warn;
// The stack navigator and the draggable list trigger this warning in every test file.
console.warn = (...args) => {
  if (!String(args[0]).startsWith('InteractionManager has been deprecated')) printWarning(...args);
};

// React and React Navigation report misuse through console.error, so any call fails the test.
beforeEach(() => void jest.spyOn(console, 'error').mockClear());
afterEach(() => expect(console.error).not.toHaveBeenCalled());
