import { describe, expect, it } from 'vitest';

import { insertAdmin } from '../../src/modules/admins/admin.repository.js';
import { runCommand } from '../support/commands.js';
import { database } from '../support/testServer.js';

describe('the create-admin command', () => {
  it('stores the normalised address', async () => {
    await runCommand('createAdmin', [' Asha@Deskari.test ']);

    const admins = await database.selectFrom('admins').select('email').execute();
    expect(admins).toEqual([{ email: 'asha@deskari.test' }]);
  });

  it('succeeds for an existing admin', async () => {
    await insertAdmin(database, 'asha@deskari.test');

    const { stdout } = await runCommand('createAdmin', ['asha@deskari.test']);

    expect(stdout).toBe('asha@deskari.test is already an admin\n');
  });

  it.each([[[]], [['asha']], [['asha@deskari.test', 'ravi@deskari.test']]])(
    'refuses the arguments %j',
    async (commandArguments) => {
      await expect(runCommand('createAdmin', commandArguments)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining('Usage: npm run create-admin --prefix server -- EMAIL'),
      });
    },
  );

  it('reports a missing DATABASE_URL', async () => {
    const result = runCommand('createAdmin', ['asha@deskari.test'], { DATABASE_URL: '' });

    await expect(result).rejects.toMatchObject({ code: 1, stderr: 'DATABASE_URL is missing\n' });
  });
});
