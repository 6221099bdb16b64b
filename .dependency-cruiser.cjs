const TESTS = '\\.test\\.tsx?$|/test/|/e2e/';
const APP = '^apps/mobile/src';

module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'core-is-pure',
      from: { path: '^packages/core/src', pathNot: TESTS },
      to: { pathNot: '^packages/core/src|node_modules/(zod|neverthrow)/' },
    },
    {
      name: 'app-and-server-share-only-core',
      from: { path: '^apps/(mobile|server)/', pathNot: TESTS },
      to: { path: '^(apps|bench|tools)/', pathNot: '^apps/$1/' },
    },
    {
      name: 'production-code-knows-no-tests-or-dev-tooling',
      from: { path: '^(apps|packages)/[^/]+/(src/|index\\.ts)', pathNot: TESTS },
      to: { path: `${TESTS}|^apps/server/dev/`, pathNot: 'node_modules' },
    },
    {
      name: 'sync-audio-and-api-know-no-react',
      from: { path: `${APP}/(sync|audio|api)/`, pathNot: TESTS },
      to: { path: `node_modules/(@types/)?(react|react-native)/|${APP}/(?!sync/|audio/|api/)` },
    },
    {
      name: 'a-feature-does-not-reach-into-another',
      from: { path: `${APP}/features/([^/]+)/` },
      to: { path: `${APP}/features/`, pathNot: `${APP}/features/$1/` },
    },
    {
      name: 'only-the-navigators-import-features',
      from: { path: `${APP}/(?!app/|features/)` },
      to: { path: `${APP}/features/` },
    },
    {
      name: 'only-the-phone-entry-imports-device',
      from: {
        pathNot: `^apps/mobile/(e2e/app/)?index\\.ts$|${APP}/device/|^tools/phone-engine/|^bench/`,
      },
      to: { path: `${APP}/device/` },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/[^/]+/(dist|\\.expo|test-results)|tools/phone-engine/build)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
