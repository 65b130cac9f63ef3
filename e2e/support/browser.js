import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidatePaths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export const BROWSER_OPTIONS = {
  launchOptions: {
    executablePath: findChromium(),
    args: ['--disable-quic', '--disable-gpu-compositing'],
  },
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
  actionTimeout: 30_000,
  screenshot: 'only-on-failure',
};
