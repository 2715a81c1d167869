import { format } from 'node:util';

/**
 * Fails each test that logs an error or a warning, such as React's about a missing act(). A test
 * that expects one calls `jest.spyOn(console, 'error').mockImplementation()`.
 */
export function failOnConsoleProblems(): void {
  let messages: string[] = [];

  beforeEach(() => {
    messages = [];
    for (const method of ['error', 'warn'] as const) {
      jest.spyOn(console, method).mockImplementation((...values) => {
        messages.push(new Error(`console.${method}: ${format(...values)}`).stack ?? '');
      });
    }
  });

  afterEach(() => {
    if (messages.length > 0) {
      throw new Error(`The test logged unexpected output:\n\n${messages.join('\n\n')}`);
    }
  });
}
