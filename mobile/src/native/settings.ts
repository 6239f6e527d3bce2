import Config from 'react-native-config';

export interface BuildSettings {
  serverUrl: string;
  bugsnagKey?: string;
}

export function buildSettings(): BuildSettings {
  if (!Config.SERVER_URL)
    throw new Error('This build has no SERVER_URL setting');
  return { serverUrl: Config.SERVER_URL, bugsnagKey: Config.BUGSNAG_API_KEY };
}
