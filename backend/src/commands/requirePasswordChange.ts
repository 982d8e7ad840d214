import { field } from '@dagsro/contract';
import { z } from 'zod';
import { enqueue } from '../jobs/queue';
import { Account } from '../models';
import { CommandError, readOptions, type Command } from './command';

const optionsSchema = z.object({
  email: field.email.optional().describe("the account's email address"),
  all: z.boolean().default(false),
});

export const requirePasswordChange: Command = (args) => {
  const { email, all } = readOptions(args, optionsSchema, ['all']);
  if (all === Boolean(email)) throw new CommandError('Give either --email ADDRESS or --all');
  return async () => {
    const [accountCount, accounts] = await Account.update(
      { mustChangePassword: true },
      { where: email ? { email } : {}, returning: true },
    );
    if (email && accountCount === 0) throw new CommandError(`--email matches no account: ${email}`);
    await enqueue('disconnectUsers', { userIds: accounts.map(({ userId }) => userId) });
    return `Accounts that must now change their password: ${accountCount}`;
  };
};
