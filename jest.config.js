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

module.exports = { projects: [logicProject], testTimeout: 30_000 };
