import { toPermissionAnswer, toPermissionStatus } from './permission';

test.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', canAskAgain: false, expected: 'denied' },
])('maps $status with canAskAgain $canAskAgain to $expected', ({ expected, ...response }) => {
  expect(toPermissionStatus(response)).toBe(expected);
});

test('answers denied for a refused prompt that Android can show again', () => {
  expect(toPermissionAnswer({ status: 'denied', canAskAgain: true })).toBe('denied');
});
