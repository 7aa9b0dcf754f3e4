/** A layer may import only the layers that follow it. */
const LAYERS = ['features', 'shared', 'services', 'domain', 'config'];

const DEVICE_LIBRARIES =
  'node_modules/(@react-native-community/(geolocation|netinfo)|@react-native-ml-kit|react-native-(audio-api|biometrics|ble-plx|device-info|fs|haptic-feedback|html-to-pdf|image-picker|keychain|localize|permissions|sensors|share|sqlite-storage|vision-camera))/';

const rules = [
  ...LAYERS.slice(1).map((layer, index) => ({
    name: `${layer}-import-direction`,
    from: {path: `^src/${layer}/`},
    to: {path: `^(App\\.tsx|src/(${LAYERS.slice(0, index + 1).join('|')})/)`},
  })),
  {
    name: 'no-cross-feature-import',
    from: {path: '^src/features/([^/]+)/'},
    to: {path: '^src/features/', pathNot: '^src/features/$1/'},
  },
  {
    name: 'native-imported-by-entry-point-only',
    from: {pathNot: '^(index\\.js|src/native/)'},
    to: {path: '^src/native/'},
  },
  {
    name: 'native-imports-no-ui',
    from: {path: '^src/native/'},
    to: {path: '^src/(features|shared)/'},
  },
  {
    name: 'device-library-imported-by-native-only',
    from: {pathNot: '^src/native/'},
    to: {path: DEVICE_LIBRARIES},
  },
  {
    name: 'domain-is-pure',
    from: {path: '^src/(domain|config)/'},
    to: {path: 'node_modules/(react|@react)'},
  },
  {name: 'no-dev-import', from: {}, to: {path: '^(dev|test|benchmarks)/'}},
  {name: 'no-cycle', from: {}, to: {circular: true}},
];

module.exports = {
  forbidden: rules.map(rule => ({...rule, severity: 'error'})),
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: '/__tests__/'},
    tsPreCompilationDeps: true,
  },
};
