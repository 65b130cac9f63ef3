import { setStringAsync } from 'expo-clipboard';
import { copyText } from '../copyText';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('writes the text to the clipboard', async () => {
  setStringAsync.mockResolvedValue(true);

  await copyText('PAL-100001');

  expect(setStringAsync).toHaveBeenCalledWith('PAL-100001');
});

it('rejects when the clipboard refuses the text', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(copyText('PAL-100001')).rejects.toThrow('clipboard refused the text');
});
