import type * as ReactNative from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { screen, testingLibrary } from './app-process';

function getAccessibilityInfo() {
  return jest.mocked(jest.requireActual<typeof ReactNative>('react-native').AccessibilityInfo);
}

/** Under Jest, a ref holds the instance of a mock class that renders one host element. */
function findHostElement(instance: unknown): ReactTestInstance | undefined {
  const [component] = screen.UNSAFE_root.findAll((node) => Boolean(instance) && node.instance === instance);
  return component?.find((node) => typeof node.type === 'string');
}

export function listAnnouncements(): string[] {
  return getAccessibilityInfo().announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

export function expectAnnouncement(expectedText: string) {
  return testingLibrary.waitFor(() => expect(listAnnouncements()).toContain(expectedText));
}

function expectFocus(getFocusedInstance: () => unknown, expectedElement: ReactTestInstance) {
  // A failing `toBe` on two elements would serialize the whole tree on each attempt.
  const hasFocus = () => findHostElement(getFocusedInstance()) === expectedElement;
  return testingLibrary.waitFor(() => expect(hasFocus()).toBe(true));
}

export function expectScreenReaderFocus(expectedElement: ReactTestInstance) {
  const { mock } = getAccessibilityInfo().sendAccessibilityEvent;
  return expectFocus(() => mock.calls.findLast(([, type]) => type === 'focus')?.[0], expectedElement);
}

export function expectInputFocus(expectedElement: ReactTestInstance) {
  const { TextInput } = jest.requireActual<typeof ReactNative>('react-native');
  return expectFocus(() => jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1), expectedElement);
}
