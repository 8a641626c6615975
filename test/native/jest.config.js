const { projects } = require('../../jest.config');

/** `*.check.ts` files run external tools, so `npm test` leaves them out. */
module.exports = {
    ...projects.find((project) => project.displayName === 'logic'),
    displayName: 'native',
    rootDir: '../..',
    testMatch: ['<rootDir>/test/native/*.check.ts'],
    testTimeout: 900_000,
};
