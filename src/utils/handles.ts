export const MAX_HANDLE_LENGTH = 24;
export const HANDLE_PATTERN = /^[a-z0-9_][a-z0-9_.]{1,22}[a-z0-9_]$/;

/** "Inês Costa" becomes "ines.costa". */
export function suggestHandle(displayName: string) {
  const words = displayName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9\s]/g, '')
    .trim()
    .split(/\s+/);
  return words.join('.').slice(0, MAX_HANDLE_LENGTH).replace(/\.$/, '');
}
