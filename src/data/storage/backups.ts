import type {KeyValueStorage} from '@/services/types';

function getBackupKey(key: string, index: number): string {
  return `${key}:backup:${index}`;
}

/** Backup indices are consecutive from 0. */
async function readBackups(
  storage: KeyValueStorage,
  key: string,
): Promise<string[]> {
  const backups: string[] = [];
  while (true) {
    const text = await storage.getItem(getBackupKey(key, backups.length));
    if (text === null) {
      return backups;
    }
    backups.push(text);
  }
}

/** Stores text under the first unused backup key, unless a backup already contains it. */
export async function writeBackup(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  const backups = await readBackups(storage, key);
  if (!backups.includes(text)) {
    await storage.setItem(getBackupKey(key, backups.length), text);
  }
}

export async function removeBackups(
  storage: KeyValueStorage,
  key: string,
): Promise<void> {
  const backups = await readBackups(storage, key);
  // Descending order keeps the indices consecutive if a removal fails.
  for (let index = backups.length - 1; index >= 0; index -= 1) {
    await storage.removeItem(getBackupKey(key, index));
  }
}
