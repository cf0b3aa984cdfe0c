import { ESLint } from 'eslint';

const eslint = new ESLint();

async function listErrorRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages
    .filter(message => message.severity === 2)
    .map(message => message.ruleId);
}

function lintExpression(filePath, expression) {
  return listErrorRules(filePath, `export const value = ${expression};\n`);
}

const APIS_MISSING_FROM_HERMES = [
  ['structuredClone({})', 'no-undef'],
  ['crypto.randomUUID()', 'no-undef'],
  ['new TextDecoder()', 'no-undef'],
  ["Buffer.from('a')", 'no-undef'],
  ['new AggregateError([])', 'no-restricted-globals'],
  ['globalThis.crypto', 'no-restricted-globals'],
  ['[2, 1].toSorted()', 'no-restricted-properties'],
  ['Object.groupBy([], String)', 'no-restricted-properties'],
  ['AbortSignal.timeout(1)', 'no-restricted-properties'],
  ["new Intl.ListFormat('ar')", 'no-restricted-properties'],
  ["new Intl.RelativeTimeFormat('ar')", 'no-restricted-properties'],
  ["new Intl.Segmenter('ar')", 'no-restricted-properties'],
];

describe.each(['src/utils/example.ts', 'domain/example.ts'])('%s', filePath => {
  test.each(APIS_MISSING_FROM_HERMES)(
    'refuses %s',
    async (expression, expectedRule) => {
      expect(await lintExpression(filePath, expression)).toContain(
        expectedRule,
      );
    },
  );

  test.each(['[1].at(-1)', "new Intl.Collator('ar')", 'new TextEncoder()'])(
    'accepts %s',
    async expression => {
      expect(await lintExpression(filePath, expression)).toEqual([]);
    },
  );
});

test.each(APIS_MISSING_FROM_HERMES.map(([expression]) => expression))(
  'accepts %s on the server',
  async expression => {
    expect(
      await lintExpression('functions/src/example.ts', expression),
    ).toEqual([]);
  },
);

describe.each(['src/services/example.ts', 'domain/example.ts'])(
  'imports in %s',
  filePath => {
    function lintImport(moduleName) {
      return listErrorRules(filePath, `import '${moduleName}';\n`);
    }

    test.each(['date-fns', 'date-fns/locale'])(
      'refuses %s',
      async moduleName => {
        expect(await lintImport(moduleName)).toEqual(['no-restricted-imports']);
      },
    );

    test('accepts one function of date-fns', async () => {
      expect(await lintImport('date-fns/addDays')).toEqual([]);
    });
  },
);

describe('views', () => {
  function lintElement(element) {
    const [componentName] = element.match(/\w+/);
    return listErrorRules(
      'src/components/Example.tsx',
      `import { ${componentName} } from 'react-native';\n\nexport const element = ${element};\n`,
    );
  }

  test.each([
    '<Modal />',
    '<KeyboardAvoidingView />',
    '<FlatList />',
    '<FlatList removeClippedSubviews />',
  ])("refuses React Native's %s", async element => {
    expect(await lintElement(element)).toEqual(['no-restricted-syntax']);
  });

  test('accepts a FlatList that keeps its clipped rows', async () => {
    expect(
      await lintElement('<FlatList removeClippedSubviews={false} />'),
    ).toEqual([]);
  });
});
