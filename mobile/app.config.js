module.exports = {
  name: 'Pay Per Minute Expert',
  slug: 'pay-per-minute-expert',
  scheme: 'payperminute',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.payperminute.expert', supportsTablet: true },
  android: {
    package: 'app.payperminute.expert',
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#F59E0B' },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    'expo-secure-store',
    'expo-web-browser',
  ],
  experiments: { reactCompiler: true },
  // Phones need the server's address. The web build talks to the server that served it.
  extra: { serverUrl: process.env.SERVER_URL },
};
