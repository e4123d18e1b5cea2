import { getNetworkStateAsync } from 'expo-network';

import { resumeApp } from '@/testing/interactions';

import { deviceNetwork } from './network';

jest.mock('expo-network');
jest.useFakeTimers();

test('reports a connection that returned without an event when the app resumes', async () => {
  const listener = jest.fn();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  deviceNetwork.onConnectivityChange(listener);

  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  await resumeApp();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
