import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { setUpLoopbackGateway } from '../fixtures/loopbackGateway';

const { startGateway } = setUpLoopbackGateway();

async function runCommand(configuration, phone = '+968 9212 3456') {
  const directory = await mkdtemp(join(tmpdir(), 'jiwar-sms-'));
  const configurationPath = join(directory, 'gateway.json');
  await writeFile(configurationPath, JSON.stringify(configuration));
  return promisify(execFile)(process.execPath, [
    '--import=tsx',
    join(__dirname, '../../scripts/sendTestSms.ts'),
    `--config=${configurationPath}`,
    `--phone=${phone}`,
  ]).finally(() => rm(directory, { recursive: true }));
}

test('sends one message to the number', async () => {
  const { configuration, requests } = await startGateway(
    'ismartsms',
    response => response.end('1'),
  );

  await runCommand(configuration);

  expect(requests).toMatchObject([
    { url: expect.stringContaining('MobileNo=96892123456&') },
  ]);
});

test('fails and prints the response when it reports an error', async () => {
  const { configuration } = await startGateway('ismartsms', response =>
    response.end('20'),
  );

  await expect(runCommand(configuration)).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('status=200:\n20\n'),
    stderr: expect.stringContaining('does not match successPattern'),
  });
});

test('prints the usage for a number in national format', async () => {
  await expect(runCommand({}, '92123456')).rejects.toMatchObject({
    stderr: expect.stringContaining('Usage:'),
  });
});
