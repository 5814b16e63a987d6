const EXPECTED_LIBRARY_WARNINGS = [
  // From the stack navigator and the draggable list.
  'InteractionManager has been deprecated',
  // From the bottom sheet, because the test renderer has no native views.
  "Couldn't find the scrollable node handle id",
];

const printWarning = console.warn;
console.warn = (...args) => {
  if (!EXPECTED_LIBRARY_WARNINGS.some((text) => String(args[0]).startsWith(text)))
    printWarning(...args);
};

// React and React Navigation report misuse through console.error, so any call fails the test.
beforeEach(() => void jest.spyOn(console, 'error').mockClear());
afterEach(() => expect(console.error).not.toHaveBeenCalled());
