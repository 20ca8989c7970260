const app = '^apps/mobile/src';
const api = '^apps/api/src';
const deviceLibraries =
  'node_modules/(expo-(?!status-bar|image/)|@op-engineering|@react-native-community|@stripe|@maplibre|maplibre-gl|pdfjs-dist|react-native-(pdf|image-crop-picker|blob-util))';

const never = (name, from, to) => ({ name, severity: 'error', from, to });

/** From outside, a folder under `parent` is entered through its index alone. */
const throughIndex = (name, parent) => [
  never(
    name,
    { path: `${parent}/([^/]+)/` },
    { path: `${parent}/[^/]+/`, pathNot: [`${parent}/$1/`, `${parent}/[^/]+/index\\.tsx?$`] },
  ),
  never(
    name,
    { pathNot: `${parent}/[^/]+/` },
    { path: `${parent}/[^/]+/`, pathNot: `${parent}/[^/]+/index\\.tsx?$` },
  ),
];

module.exports = {
  forbidden: [
    never('no-cycles', {}, { circular: true }),
    never('packages-know-no-app', { path: '^packages/' }, { path: '^apps/' }),
    never('apps-stand-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    never(
      'domain-does-no-io',
      { path: '^packages/domain/' },
      { pathNot: '^packages/domain/|node_modules/zod/' },
    ),

    never('features-know-no-shell', { path: `${app}/features/` }, { path: `${app}/shell/` }),
    never(
      'services-know-no-screen',
      { path: `${app}/services/` },
      { path: `${app}/(shell|features|ui)/` },
    ),
    never(
      'ui-knows-no-service',
      { path: `${app}/ui/` },
      { path: `${app}/(shell|features|services)/` },
    ),
    never('platform-is-last', { path: `${app}/platform/` }, { path: `${app}/(?!platform/)` }),
    never('devices-through-platform', { path: `${app}/(?!platform/)` }, { path: deviceLibraries }),
    ...throughIndex('feature-through-index', `${app}/features`),

    never(
      'groundwork-knows-no-module',
      { path: `${api}/(adapters|db|http)/` },
      { path: `${api}/modules/` },
    ),
    never('db-is-last', { path: `${api}/db/` }, { path: `${api}/(adapters|http)/` }),
    ...throughIndex('module-through-index', `${api}/modules`),
    ...throughIndex('desk-through-index', '^apps/console/src/desks'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages)/.*(\\.test\\.tsx?$|/testing/)' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
