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

  await getState().expire(OLD.token);

  expect(keychain.contents()).toBe('');
});

test('a late 401 for an old token leaves a newer sign-in alone', async () => {
  const { keychain, getState } = await signedInWith(OLD);
  await getState().forget();
  await getState().remember(NEW);

  await getState().expire(OLD.token);

  expect(getState().account).toEqual(NEW);
  expect(keychain.contents()).toContain(NEW.token);
});

test('a 401 that follows a chosen sign-out is not called an expiry', async () => {
  const { getState } = await signedInWith(OLD);
  await getState().forget();

  await getState().expire(OLD.token);

  expect(getState().signOutReason).toBeNull();
});

test('a deletion that never arrived does not make a later 401 erase the phone', async () => {
  const { getState } = await signedInWith(OLD);
  await getState().setDeletion('unanswered');
  await getState().accept(OLD.token);

  await getState().expire(OLD.token);

  expect(getState()).toMatchObject({ deletion: 'none', signOutReason: 'expired' });
});
