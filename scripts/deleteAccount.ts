import { parseArgs } from 'node:util';
import { parseMobileNumber } from '../domain/auth/phoneNumber';
import { RefusalError } from '../domain/refusal';
import type { User } from '../domain/users/user';
import { commitAccountDeletion } from '../functions/src/accountDeletion/deleteAccount';
import type { AccountContext } from '../functions/src/users/accountContext';
import { findActiveUser } from '../functions/src/users/findActiveUser';
import { connectToProject } from './connectToProject';
import { runScript, ScriptError } from './runScript';

const USAGE =
  'Usage: npm run delete-account -- --project <project id> --phone <mobile number in international format> [--confirm]';

async function requireAccount(
  context: AccountContext,
  phoneNumber: string,
): Promise<User> {
  const [authUser] = (await context.auth.getUsers([{ phoneNumber }])).users;
  const user = await findActiveUser(context, authUser?.uid ?? null);
  if (!user) {
    throw new ScriptError(
      'That number has no account, or it is already deleted.',
    );
  }
  return user;
}

runScript(async () => {
  const {
    project,
    phone = '',
    confirm,
  } = parseArgs({
    options: {
      project: { type: 'string' },
      phone: { type: 'string' },
      confirm: { type: 'boolean' },
    },
  }).values;
  const mobileNumber = parseMobileNumber(phone, null);
  if (!project || !mobileNumber) {
    throw new ScriptError(USAGE);
  }
  const context = await connectToProject(project);
  const { id, role, displayName } = await requireAccount(
    context,
    mobileNumber.e164,
  );
  console.log(`uid=${id} role=${role} displayName=${displayName}`);
  if (!confirm) {
    console.log('Nothing was changed. Add --confirm to delete this account.');
    return;
  }
  try {
    await commitAccountDeletion({ ...context, caller: null }, id);
  } catch (error) {
    throw error instanceof RefusalError
      ? new ScriptError(error.message)
      : error;
  }
  console.log(
    `Deleted the account. Its data is erased when accountDeletions/${id} no longer exists.`,
  );
});
