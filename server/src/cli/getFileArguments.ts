import path from 'node:path';

/** Returns the command's arguments as absolute paths, resolved from the directory in which npm was run. */
export function getFileArguments(usage: string): [string, ...string[]] {
  const [first, ...rest] = process.argv
    .slice(2)
    .map(file => path.resolve(process.env.INIT_CWD ?? '.', file));
  if (first === undefined) {
    throw new Error(`Usage: ${usage}`);
  }
  return [first, ...rest];
}
