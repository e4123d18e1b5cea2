import type { SqlConnection } from './sqlConnection';
import { readRows, replaceRows, type Table } from './rows';

/** The records of which there is exactly one, each stored as a JSON document. */
type DocumentName = 'profile' | 'settings';

const DOCUMENTS: Table<{ name: DocumentName; content: unknown }> = {
  name: 'documents',
  columns: { name: 'scalar', content: 'json' },
};

/** Returns the content of the document `name`, or undefined if it was never written. */
export async function readDocument(
  connection: SqlConnection,
  name: DocumentName,
): Promise<unknown> {
  const [row] = await readRows(connection, DOCUMENTS, 'WHERE name = ?', [name]);
  return row?.content;
}

export function writeDocument(
  connection: SqlConnection,
  name: DocumentName,
  content: object,
): Promise<void> {
  return replaceRows(connection, DOCUMENTS, [{ name, content }]);
}
