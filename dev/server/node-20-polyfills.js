// Expo's dev server calls this Node 22 function on every page load after the first.
Promise.withResolvers ??= () => {
    const resolvers = {};
    resolvers.promise = new Promise((resolve, reject) => {
        Object.assign(resolvers, { resolve, reject });
    });
    return resolvers;
};
