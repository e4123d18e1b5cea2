/** Encrypted key-value storage. A key consists of letters, digits, ".", "-" and "_". */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  /** Replaces the value atomically: an interrupted write keeps the previous value. */
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
