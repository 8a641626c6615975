import { configure } from '@testing-library/react-native';

// The first render of a file also loads React Native's lazy modules.
configure({ asyncUtilTimeout: 10_000 });

// The app's jobs and queries update screens at any time, as they do on a device, so React is told
// not to expect `act` around every update. `render` and `fireEvent` still flush their own updates.
beforeEach(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
