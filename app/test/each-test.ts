import { cleanup, configure } from '@testing-library/react-native';
import { forgetAccount, hideToast } from '@/shared/services';

configure({ asyncUtilTimeout: 20_000 });

// Replies come from a real server whenever they are ready, so they cannot all be wrapped in act().
const NOT_IN_ACT = /not wrapped in act|not configured to support act/;
const errors: string[] = [];

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    if (!NOT_IN_ACT.test(String(parts[0]))) errors.push(parts.map((part) => part?.stack ?? part).join(' '));
  });
});

afterEach(async () => {
  cleanup();
  hideToast();
  await forgetAccount();
  expect(errors.splice(0)).toEqual([]);
});
