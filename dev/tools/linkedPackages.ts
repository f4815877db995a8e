import { execSync } from 'node:child_process';

function autolinking<Answer>(command: string): Answer {
  return JSON.parse(
    execSync(`npx expo-modules-autolinking ${command} --json`, { encoding: 'utf8' }),
  ) as Answer;
}

/** The packages whose native code a build for this system includes. */
export function linkedPackages(system: 'android' | 'ios'): string[] {
  const { modules } = autolinking<{ modules: { packageName: string }[] }>(
    `resolve --platform ${system === 'ios' ? 'apple' : system}`,
  );
  const { dependencies } = autolinking<{ dependencies: object }>(
    `react-native-config --platform ${system}`,
  );
  return [
    ...new Set([...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)]),
  ];
}
