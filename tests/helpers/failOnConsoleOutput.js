import { format } from 'node:util';

const EXPECTED_MESSAGES = [
  // @react-navigation/stack reads this export of React Native when it is imported.
  /^InteractionManager has been deprecated/,
];

/**
 * Fails each test that logs an error or a warning. A test that expects one replaces the method with
 * `jest.spyOn`. The failure is raised after the test, because the caller of `console` may catch it.
 */
export function failOnConsoleOutput() {
  const messages = [];

  for (const methodName of ['error', 'warn']) {
    console[methodName] = (...args) => {
      const message = format(...args);
      if (!EXPECTED_MESSAGES.some((pattern) => pattern.test(message))) {
        messages.push(new Error(`Unexpected console.${methodName}: ${message}`).stack);
      }
    };
  }

  afterEach(() => {
    if (messages.length > 0) {
      throw new Error(messages.splice(0).join('\n\n'));
    }
  });
}
