import type { KnipConfig } from 'knip';

const config: KnipConfig = {
  workspaces: {
    '.': {
      // Each is run, served or named in a setting by its path.
      entry: [
        'dev/{sms.ts,web/build.ts,push/local-channel.ts,page/public/*.js}',
        'test/bench/{*.ts,api/bare-server.mjs,screens/stopwatch.js}',
        'test/phones/{*.test.tsx,support/{serve-sample,file-system}.ts}',
      ],
      // The fonts are read by path, and the server's bundle takes in `domain`, which needs date-fns.
      ignoreDependencies: [/^@expo-google-fonts\//, 'date-fns'],
      ignoreBinaries: ['expo'],
    },
    mobile: { entry: ['**/*.web.{ts,tsx}'], ignoreDependencies: ['babel-preset-expo'] },
  },
  // They run inside `mobile`, on its dependencies.
  ignoreIssues: { 'test/phones/**': ['unlisted'], 'dev/push/local-channel.ts': ['unlisted'] },
};

export default config;
