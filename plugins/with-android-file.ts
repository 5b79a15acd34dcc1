import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Writes a file that no standard mod covers. `relativePath` starts at the `android` directory. */
export const withAndroidFile: ConfigPlugin<{ relativePath: string; content: string }> = (
  config,
  { relativePath, content },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
      return modConfig;
    },
  ]);
