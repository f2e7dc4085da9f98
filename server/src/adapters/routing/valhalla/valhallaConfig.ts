import path from 'node:path';
import baseConfig from './baseConfig.json' with {type: 'json'};

/** Returns the path of the symbolic link to the tile set in use. An import replaces the link atomically. */
export function getCurrentTileSetLink(tilesDirectory: string): string {
  return path.join(tilesDirectory, 'current');
}

/** `baseConfig.service_limits` lists unused costings too, because Valhalla crashes if one is missing. */
export function createValhallaConfig(tileSetDirectory: string): typeof baseConfig {
  return {...baseConfig, mjolnir: {...baseConfig.mjolnir, tile_dir: tileSetDirectory}};
}
