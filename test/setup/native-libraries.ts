// Replaces the parts of libraries that need a native runtime or a layout pass.

jest.mock('react-native-worklets', () => ({
    ...jest.requireActual('react-native-worklets'),
    getUIRuntimeHolder: () => ({}),
}));

jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest')
);

jest.mock('@gorhom/bottom-sheet', () => ({
    ...require('@gorhom/bottom-sheet/mock'),
    __esModule: true,
    default: require('./instant-bottom-sheet').InstantBottomSheet,
}));

// FlashList renders no row until it has measured itself. These sizes fit about 40 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ width: 390, height: 2000 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 100 }),
}));

jest.mock('react-native-drawer-layout', () => ({
    Drawer: require('./instant-drawer').InstantDrawer,
}));

// Reanimated releases an unmounted view in the next frame, which has to run before Jest's teardown.
afterAll(() => new Promise((resolve) => requestAnimationFrame(resolve)));
