// Jest matches "chrono-node/en" against that package's "./*/*" export instead of "./*".
module.exports = (request, options) =>
  request.startsWith('chrono-node/')
    ? require.resolve(request, { paths: [options.basedir] })
    : options.defaultResolver(request, options);
