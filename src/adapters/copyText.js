import { setStringAsync } from 'expo-clipboard';

export async function copyText(text) {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('clipboard refused the text');
}
