import { Linking, Platform } from 'react-native';
import { links } from '@/native/links';

const openURL = jest.mocked(Linking.openURL);

beforeEach(() => openURL.mockReset());

test("opens the platform's maps app with the whole address", async () => {
  const prefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

  await links.openDirections('A & B #2, Köln');

  expect(openURL).toHaveBeenCalledWith(`${prefix}A%20%26%20B%20%232%2C%20K%C3%B6ln`);
});

test('opens the dialer although canOpenURL denies the undeclared scheme', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  expect(await links.openDialer('+493023125000')).toBe(true);
  expect(openURL).toHaveBeenCalledWith('tel:+493023125000');
});

test('resolves to false when no app handles the link', async () => {
  openURL.mockRejectedValue(new Error('No Activity found'));

  expect(await links.openDialer('115')).toBe(false);
});
