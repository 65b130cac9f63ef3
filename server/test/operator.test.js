import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { omit } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { createLandlord } from './support/accounts.js';
import { createClient, getBody } from './support/client.js';
import { server } from './support/testServer.js';

async function runScript(scriptPath, scriptArguments = [], env = server.settings) {
  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath, ...scriptArguments], {
    env,
  });
  return stdout;
}

describe('operator commands', () => {
  it('create-landlord prints a working API key', async () => {
    const output = await runScript('src/cli/createLandlord.js', ['--name', 'Quai Nord']);

    const { landlordId, apiKey } = JSON.parse(output);
    expect(await getBody(createClient(apiKey), '/admin/landlord')).toMatchObject({
      id: landlordId,
      name: 'Quai Nord',
    });
  });

  it('update-landlord replaces the API key', async () => {
    const landlord = await createLandlord();

    const output = await runScript('src/cli/updateLandlord.js', [
      '--landlord-id',
      landlord.id,
      '--rotate-api-key',
    ]);

    const newApi = createClient(JSON.parse(output).apiKey);
    expect(await newApi.get('/admin/landlord')).toMatchObject({ status: 200 });
    expect(await landlord.api.get('/admin/landlord')).toMatchObject({ status: 401 });
  });

  it('migrate applies nothing to a current database', async () => {
    expect(await runScript('src/cli/migrate.js')).toBe('The database schema is current.\n');
  });

  it('start names each missing setting and exits', async () => {
    const settings = omit(server.settings, ['SMTP_URL', 'MAIL_FROM']);

    await expect(runScript('src/index.js', [], settings)).rejects.toMatchObject({
      code: 1,
      stderr: 'Invalid settings:\nSMTP_URL: required\nMAIL_FROM: required\n',
    });
  });

  it('start names the missing settings of an incomplete S3 group', async () => {
    const settings = { ...server.settings, S3_BUCKET: 'palier', S3_REGION: 'eu-west-3' };

    await expect(runScript('src/index.js', [], settings)).rejects.toMatchObject({
      stderr: expect.stringContaining('S3_ENDPOINT: required with the other S3_ settings'),
    });
  });

  it('start refuses a database with a pending migration', async () => {
    const settings = { ...server.settings, DATABASE_URL: await createTemporaryDatabase() };
    onTestFinished(() => dropDatabase(settings.DATABASE_URL));

    await expect(runScript('src/index.js', [], settings)).rejects.toMatchObject({
      code: 1,
      stderr: 'Migration 0001_accounts is pending. Run "npm run migrate".\n',
    });
  });
});
