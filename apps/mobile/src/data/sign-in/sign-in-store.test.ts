import { createMemoryStore } from '../../../test/stand-ins/key-value-store';
import { createSignInStore } from './sign-in-store';

const OLD = { userId: 'sam', token: 'old-token' };
const NEW = { userId: 'sam', token: 'new-token' };

async function signedInWith(account) {
  const keychain = createMemoryStore();
  const { getState } = createSignInStore(keychain);
  await getState().remember(account);
  return { keychain, getState };
}

test('a refused token leaves the keychain', async () => {
  const { keychain, getState } = await signedInWith(OLD);

  await getState().refuse(OLD.token, 'expired');

  expect(keychain.contents()).toBe('');
});

test('a late 401 for an old token leaves a newer sign-in alone', async () => {
  const { keychain, getState } = await signedInWith(OLD);
  await getState().forget();
  await getState().remember(NEW);

  await getState().refuse(OLD.token, 'expired');

  expect(getState().account).toEqual(NEW);
  expect(keychain.contents()).toContain(NEW.token);
});

test('a 401 that follows a chosen sign-out is not called an expiry', async () => {
  const { getState } = await signedInWith(OLD);
  await getState().forget();

  await getState().refuse(OLD.token, 'expired');

  expect(getState().signOutReason).toBeNull();
});

test('the token of a deleted account stays until the phone has been erased', async () => {
  const { keychain, getState } = await signedInWith(OLD);

  await getState().refuse(OLD.token, 'deleted');

  expect(keychain.contents()).toContain(OLD.token);
});
