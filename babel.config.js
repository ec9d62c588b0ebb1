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

/** Only index.js reads `process.env.API_URL`, so only a release build requires the variable. */
const inlineApiUrl = ({types}) => ({
  visitor: {
    MemberExpression(path) {
      if (path.matchesPattern('process.env.API_URL')) {
        path.replaceWith(types.stringLiteral(getReleaseApiUrl()));
      }
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be the last one.
  plugins: [
    inlineApiUrl,
    'react-native-paper/babel',
    'react-native-worklets/plugin',
  ],
};
