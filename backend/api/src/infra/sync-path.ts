import fs from 'node:fs';

/** Puts a file, or a folder's list of names, on the disk. */
export function syncPath(path: string): void {
  // Windows cannot flush a folder, nor a file that is open only for reading.
  const isFolder = fs.statSync(path).isDirectory();
  if (isFolder && process.platform === 'win32') return;
  const fd = fs.openSync(path, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(fd);
  } finally {
    fs.closeSync(fd);
  }
}
