/** Packages that ship only ES modules, which Jest has to transform. */
const ES_MODULE_PACKAGES = [
    '@exodus/bytes',
    '@noble/hashes',
    'dom-serializer',
    'domelementtype',
    'domhandler',
    'domutils',
    'entities',
    'html-encoding-sniffer',
    'htmlparser2',
];

/** `*.test.ts` files test logic, which imports neither React nor React Native. */
const logicProject = {
    displayName: 'logic',
    testEnvironment: 'node',
    testMatch: ['<rootDir>/**/*.test.ts'],
    testPathIgnorePatterns: ['/node_modules/', '/test/e2e/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: {
        '\\.(ts|m?js)$': [
            'babel-jest',
            {
                configFile: false,
                presets: ['@babel/preset-typescript'],
                plugins: [
                    '@babel/plugin-transform-export-namespace-from',
                    '@babel/plugin-transform-modules-commonjs',
                ],
            },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${ES_MODULE_PACKAGES.join('|')})/)`],
};

/** Packages that only screens import, and that ship Flow, JSX or ES modules. */
const SCREEN_PACKAGES = [
    '(@?react-native|@?expo)[^/]*',
    '@gorhom',
    '@react-navigation',
    '@shopify/flash-list',
    'jotai',
    'nativewind',
    'standard-navigation',
];

/** `*.test.tsx` files render screens, once under the preset of each `platform`. */
function createScreenProject(platform) {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    const transformedPackages = [...ES_MODULE_PACKAGES, ...SCREEN_PACKAGES].join('|');
    return {
        preset: `jest-expo/${platform}`,
        displayName: platform,
        testMatch: ['<rootDir>/**/*.test.tsx'],
        resolver: 'react-native-reanimated/jest/resolver.js',
        moduleNameMapper: {
            '\\.css$': 'lodash/noop',
            '^lucide-react-native/icons/(.*)$':
                '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
        },
        transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
        transformIgnorePatterns: [
            `/node_modules/(?!(.*/node_modules/)?(${transformedPackages})/)`,
            '/node_modules/react-native-reanimated/plugin/',
            '/node_modules/@react-native/babel-preset/',
        ],
        setupFiles: ['react-native-gesture-handler/jestSetup.js'],
        setupFilesAfterEnv: [
            '<rootDir>/test/setup/native-libraries.ts',
            '<rootDir>/test/setup/testing-library.ts',
        ],
    };
}

module.exports = {
    projects: [logicProject, createScreenProject('ios'), createScreenProject('android')],
    testTimeout: 30_000,
};
