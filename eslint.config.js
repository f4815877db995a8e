const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** What each folder of the product may import, besides itself. */
const MAY_IMPORT = {
  constants: [],
  rules: ['constants'],
  ports: ['constants', 'rules'],
  device: ['constants', 'rules', 'ports'],
  stores: ['constants', 'rules', 'ports'],
  components: ['constants', 'rules', 'ports'],
  app: ['constants', 'rules', 'ports', 'stores', 'components'],
};
const PRODUCT = Object.keys(MAY_IMPORT);
const FOLDERS = [...PRODUCT, 'dev', 'test', 'bench'];

const PHONE_ONLY =
  '^(expo-(audio|crypto|document-picker|file-system|haptics|intent-launcher|linking|local-authentication|localization|notifications|print|screen-capture|secure-store|sharing|task-manager)|@react-native-(async-storage|community)/.*)$';

function forbiddenImports(folder) {
  const others = FOLDERS.filter((other) => other !== folder && !MAY_IMPORT[folder].includes(other));
  return [
    {
      regex: `^@/(${others.join('|')})/`,
      message: 'Imports run one way: see docs/architecture.md.',
    },
    { regex: '^\\.\\./', message: 'Use @/ for other folders.' },
    { regex: '^node:', message: 'A phone has no Node.' },
    {
      regex: '^(date-fns|chrono-node)$',
      allowTypeImports: true,
      message: 'Metro does not tree-shake: use a deep import.',
    },
    folder !== 'device' && { regex: PHONE_ONLY, message: 'Reach the phone through a port.' },
    ['rules', 'constants'].includes(folder) && {
      regex: '^(react|expo|zustand|@react-|@shopify)',
      message: 'Rules are pure.',
    },
  ].filter(Boolean);
}

const NOT_ON_A_PHONE = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message: 'Hermes lacks it.' }));

const PUSH = [
  'getDevicePushTokenAsync',
  'getExpoPushTokenAsync',
  'setAutoServerRegistrationEnabledAsync',
  'subscribeToTopicAsync',
].map((property) => ({
  property,
  message: 'Daykeep uses no network.',
}));

const ITERATOR_HELPERS = {
  selector:
    'CallExpression[callee.property.name=/^(map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray)$/] > MemberExpression > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name="Object"])',
  message: 'Hermes lacks iterator helpers: spread into an array first.',
};

const MAKES_DATE =
  ':matches(NewExpression[callee.name="Date"], CallExpression[callee.object.name="Date"][callee.property.name="parse"])';
const TEXT_WITHOUT_ZONE =
  ':matches(Literal[value=/[^Z]$/], TemplateLiteral:not(:has(TemplateElement[tail=true][value.raw=/Z$/])))';

const LOCAL_DATES = [
  'MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|to(Locale)?(Date|Time)String|(to|from)JSDate)$/]',
  'NewExpression[callee.name="Date"][arguments.length>1]',
  `${MAKES_DATE} > ${TEXT_WITHOUT_ZONE}`,
  `${MAKES_DATE} > ConditionalExpression > ${TEXT_WITHOUT_ZONE}`,
  'ImportDeclaration[source.value=/^date-fns.(?!(format|parseISO)$)/]',
].map((selector) => ({
  selector,
  message: 'Hermes has wrong local times wherever a zone’s rules have changed: use rules/time.',
}));

const TIMERS = {
  selector: 'Identifier[name=/^(setTimeout|setInterval|requestAnimationFrame)$/]',
  message: 'Android stops timers in the background: use yieldToUi.',
};

function restrictSyntax(files, ...restrictions) {
  return { files, rules: { 'no-restricted-syntax': ['error', ITERATOR_HELPERS, ...restrictions] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }], 'import/namespace': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...PRODUCT.map((folder) => ({
    files: [`${folder}/**/*.{ts,tsx}`],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: forbiddenImports(folder) }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'crypto',
        'Temporal',
        'Buffer',
        'window',
        'document',
      ],
      'no-restricted-properties': [
        'error',
        ...NOT_ON_A_PHONE,
        ...PUSH,
        {
          property: 'availableDiskSpace',
          message: 'iOS leaves out the space that it would free: try the write.',
        },
        ...(folder === 'rules'
          ? [{ object: 'Date', property: 'now', message: 'Rules take the time as an argument.' }]
          : []),
      ],
    },
  })),
  restrictSyntax([`{${PRODUCT}}/**/*.{ts,tsx}`], ...LOCAL_DATES, TIMERS),
  // These timers serve only what is on screen. A note is also saved as the app leaves it.
  restrictSyntax(
    ['{app,components}/**/*.{ts,tsx}', 'stores/clock.ts', 'stores/notes/noteDraft.ts'],
    ...LOCAL_DATES,
  ),
  // It asks Date when Intl lacks the zone.
  restrictSyntax(['rules/time/zones.ts'], TIMERS),
]);
