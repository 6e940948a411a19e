// React's development build times each component and records a stack for each element. Under Jest
// the two would take a quarter of a test's time, and no test reads either.

// The preset's is a mock, which keeps every call.
performance.now = Date.now;

function withoutStack(makeElement) {
  const realm = Error;
  return (...args) => {
    const limit = realm.stackTraceLimit;
    realm.stackTraceLimit = 0;
    const element = makeElement(...args);
    realm.stackTraceLimit = limit;
    return element;
  };
}

const [react, runtime] = [require('react'), require('react/jsx-runtime')];
react.createElement = withoutStack(react.createElement);
runtime.jsx = withoutStack(runtime.jsx);
runtime.jsxs = withoutStack(runtime.jsxs);
