import { createPermissionAdapter } from '@/services/native/permissions';

it.each([
  ['undetermined', true, 'undetermined'],
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('reports status %s with canAskAgain %s as %s', async (status, canAskAgain, expectedState) => {
  const getResponse = jest.fn().mockResolvedValue({ status, canAskAgain });
  const permission = createPermissionAdapter(getResponse, getResponse);

  expect(await permission.getState()).toBe(expectedState);
  expect(await permission.request()).toBe(expectedState);
});

it('reads the state without prompting', async () => {
  const requestPermission = jest.fn();
  const getPermission = jest.fn().mockResolvedValue({ status: 'undetermined' });

  await createPermissionAdapter(getPermission, requestPermission).getState();

  expect(requestPermission).not.toHaveBeenCalled();
});
