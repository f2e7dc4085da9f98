import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  access,
  mkdir,
  mkdtemp,
  readdir,
  realpath,
  rename,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {createLogReader, type ProgressListener} from './importProgress.ts';
import {createValhallaConfig, getCurrentTileSetLink} from './valhallaConfig.ts';

/** Runs the binary itself, because the package's command-line wrapper exits with 0 on failure. */
async function buildTileSet(
  extractFile: string,
  tileSetDirectory: string,
  onProgress: ProgressListener,
): Promise<void> {
  const packageDirectory = path.dirname(
    createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
  );
  const binary = path.join(
    packageDirectory,
    process.platform,
    process.arch,
    'valhalla_build_tiles',
  );
  const configFile = path.join(tileSetDirectory, 'valhalla.json');
  await writeFile(
    configFile,
    JSON.stringify({
      ...createValhallaConfig(tileSetDirectory),
      logging: {type: 'std_out', color: false},
    }),
  );

  const builder = spawn(binary, ['--config', configFile, extractFile]);
  createInterface({input: builder.stdout}).on('line', createLogReader(onProgress));
  const [errorOutput] = await Promise.all([text(builder.stderr), once(builder, 'close')]);

  const files = await readdir(tileSetDirectory, {recursive: true});
  if (builder.exitCode !== 0 || !files.some(file => file.endsWith('.gph'))) {
    throw new Error(
      `${extractFile} is not an OpenStreetMap extract with roads. ${errorOutput.trim()}`,
    );
  }
}

/** Builds routing tiles from an OpenStreetMap PBF or XML file. A failure keeps the current tiles. */
export async function importTiles(
  extractFile: string,
  tilesDirectory: string,
  onProgress: ProgressListener = () => {},
): Promise<void> {
  await access(extractFile);
  await mkdir(tilesDirectory, {recursive: true});
  const tileSetDirectory = await mkdtemp(path.resolve(tilesDirectory, 'tiles-'));
  try {
    await buildTileSet(extractFile, tileSetDirectory, onProgress);
  } catch (error) {
    await rm(tileSetDirectory, {recursive: true});
    throw error;
  }

  const currentLink = getCurrentTileSetLink(tilesDirectory);
  const previousDirectory = await realpath(currentLink).catch(() => null);
  const newLink = `${tileSetDirectory}.link`;
  await symlink(path.basename(tileSetDirectory), newLink);
  await rename(newLink, currentLink);
  if (previousDirectory) {
    await rm(previousDirectory, {recursive: true, force: true});
  }
}
