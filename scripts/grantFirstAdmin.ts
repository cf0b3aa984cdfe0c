import { parseArgs } from 'node:util';
import { parseMobileNumber } from '../domain/auth/phoneNumber';
import { grantAdminRole } from '../functions/src/users/staffRoles';
import { connectToProject } from './connectToProject';

const USAGE =
  'Usage: npm run grant-admin -- --project <project id> --phone <mobile number in international format>';

async function grantFirstAdmin(): Promise<void> {
  const { project, phone = '' } = parseArgs({
    options: { project: { type: 'string' }, phone: { type: 'string' } },
  }).values;
  if (!project || !parseMobileNumber(phone, null)) {
    throw new Error(USAGE);
  }
  await grantAdminRole(await connectToProject(project), phone);
  console.log(
    `Granted role=admin in project=${project}. Sign in to the app with that number.`,
  );
}

grantFirstAdmin().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
