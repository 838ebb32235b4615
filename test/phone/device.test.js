// Each Jest file loads the whole app, so these suites share one.
describe('contract', () => void require('./device/contract.js'));
describe('camera', () => void require('./device/camera.js'));
describe('components', () => void require('./device/components.js'));
describe('storage', () => void require('./device/storage.js'));
describe('stored state', () => void require('./device/storedState.js'));
describe('system', () => void require('./device/system.js'));
describe('line chart', () => void require('./components/lineChart.js'));
describe('overlays', () => void require('./components/overlays.js'));
describe('fields', () => void require('./components/fields.js'));
describe('native rules', () => void require('./components/nativeRules.js'));
