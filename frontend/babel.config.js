/** The server's address, without a closing slash. Only a debug build may speak plain HTTP. */
function readServerUrl({ DAGSRO_SERVER_URL = '' }, isRelease) {
  const allowed = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.parse(DAGSRO_SERVER_URL);
  if (!allowed.includes(url?.protocol)) {
    const start = allowed.map((protocol) => `${protocol}//`).join(' or ');
    throw new Error(`Set DAGSRO_SERVER_URL to the server's ${start} address`);
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

module.exports = (api) => {
  const isRelease = !api.env('development');
  const writeServerUrl = ({ types }) => ({
    visitor: {
      MemberExpression(path) {
        if (!path.matchesPattern('process.env.DAGSRO_SERVER_URL')) return;
        path.replaceWith(types.stringLiteral(readServerUrl(process.env, isRelease)));
      },
    },
  });
  return { presets: ['babel-preset-expo'], plugins: [writeServerUrl] };
};
