import * as Keychain from 'react-native-keychain';
import { secureStorage } from '../secureStorage';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
}));

test('reads null when the keychain has no entry', async () => {
    Keychain.getGenericPassword.mockResolvedValue(false);

    expect(await secureStorage.readSecret()).toBeNull();
});

test('keeps the secret out of backups to other devices', async () => {
    Keychain.setGenericPassword.mockResolvedValue({});

    await secureStorage.writeSecret('secret');

    expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toBe('this-device-only');
});

test('rejects when the keychain refuses the write', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);

    await expect(secureStorage.writeSecret('secret')).rejects.toThrow('returned false');
});
