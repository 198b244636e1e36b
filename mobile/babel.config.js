/**
 * Writes the SERVER_URL build setting into the code. A release bundle sends
 * tokens over networks that we don't control, so it is refused without HTTPS.
 */
function inlineServerUrl(babel) {
  const release = babel.env('production');
  return {
    visitor: {
      ReferencedIdentifier(path) {
        if (path.node.name !== '__SERVER_URL__') {
          return;
        }
        const url = process.env.SERVER_URL?.replace(/\/+$/, '') || undefined;
        const allowed = release ? /^https:\/\/[^\s/]/ : /^https?:\/\/[^\s/]/;
        if ((release || url) && !allowed.test(url ?? '')) {
          throw new Error(
            `Set SERVER_URL to the school's address, such as https://school.example. Release builds need HTTPS. It is now: ${url ?? 'not set'}`,
          );
        }
        path.replaceWith(babel.types.valueToNode(url));
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    inlineServerUrl,
    // React Native's preset lacks these two, which zod and FormatJS need.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
  ],
};
