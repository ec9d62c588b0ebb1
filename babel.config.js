const {version: runtimeVersion} = require('@babel/runtime/package.json');

const RELEASE_ENTRY_PATH = require.resolve('./index.js');
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

const getReleaseApiUrl = () => {
  const apiUrl = process.env.API_URL ?? '';
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `A release build requires an https API_URL, such as API_URL=https://api.example.com. Received '${apiUrl}'.`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
};

/** Replaces `process.env.API_URL` in the release entry, which debug builds never load. */
const inlineApiUrl = ({types}) => ({
  visitor: {
    MemberExpression(path, {filename}) {
      if (
        filename === RELEASE_ENTRY_PATH &&
        path.matchesPattern('process.env.API_URL')
      ) {
        path.replaceWith(types.stringLiteral(getReleaseApiUrl()));
      }
    },
  },
});

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into each module.
  presets: [
    ['module:@react-native/babel-preset', {enableBabelRuntime: runtimeVersion}],
  ],
  // The worklets plugin must be the last one.
  plugins: [
    inlineApiUrl,
    'react-native-paper/babel',
    'react-native-worklets/plugin',
  ],
};
